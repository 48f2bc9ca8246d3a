import { SegmentedControl } from '../../components';
import type { Pen } from './DrawingCanvas';
import styles from './PhotoEditor.module.css';

/** These become part of the picture, so they do not follow the theme. */
const PEN_COLORS = {
  Red: '#ff3b30',
  Yellow: '#ffd60a',
  Green: '#30d158',
  Blue: '#0a84ff',
  White: '#ffffff',
  Black: '#000000',
};
const PEN_WIDTHS = { Thin: 0.003, Medium: 0.008, Thick: 0.022 };

export const DEFAULT_PEN: Pen = { color: PEN_COLORS.Red, width: PEN_WIDTHS.Medium };

export function PenControls({ pen, onChange }: { pen: Pen; onChange(pen: Pen): void }) {
  return (
    <>
      <div role="radiogroup" aria-label="Pen color" className={styles.swatches}>
        {Object.entries(PEN_COLORS).map(([name, color]) => (
          <input
            key={name}
            type="radio"
            name="pen-color"
            aria-label={name}
            title={name}
            checked={color === pen.color}
            style={{ background: color }}
            onChange={() => onChange({ ...pen, color })}
          />
        ))}
      </div>
      <SegmentedControl
        label="Pen width"
        value={String(pen.width)}
        options={Object.entries(PEN_WIDTHS).map(([label, width]) => ({
          label,
          value: String(width),
        }))}
        onChange={(width) => onChange({ ...pen, width: Number(width) })}
      />
    </>
  );
}
