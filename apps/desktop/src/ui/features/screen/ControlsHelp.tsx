import styles from './ControlsHelp.module.css';

const CONTROLS = [
  ['Tap', 'Click'],
  ['Long press', 'Click and hold'],
  ['Swipe', 'Drag, or use the wheel'],
  ['Zoom', 'Pinch, or Ctrl + wheel'],
  ['Back', 'Right-click, or Esc'],
  ['Home', 'Middle-click'],
  ['Type', 'Type or paste'],
  ['Send a file', 'Drop it on the screen'],
];

export function ControlsHelp() {
  return (
    <dl className={styles.list}>
      {CONTROLS.map(([action, gesture]) => (
        <div key={action}>
          <dt>{action}</dt>
          <dd>{gesture}</dd>
        </div>
      ))}
    </dl>
  );
}
