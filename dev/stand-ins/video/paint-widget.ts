import { drawAppIcon } from '../phone/display/icons';
import type {
  PlacedWidget,
  SimulatedApp,
  SimulatedWindow,
  WidgetRole,
} from '../phone/display/types';
import {
  COLORS,
  fillCircle,
  fillRoundRect,
  fillText,
  formatColor,
  measureText,
  paintClipped,
  strokePath,
  type Canvas,
} from './brush';

const ICON_EDGE_PIXELS = 112;
const ICON_EDGE_DP = 54;
const PADDING = 14;
const CARD_RADIUS = 14;

type Painter = (canvas: Canvas, widget: PlacedWidget, window: SimulatedWindow) => void;

const iconCache = new WeakMap<SimulatedApp, OffscreenCanvas>();

function getIcon(app: SimulatedApp): OffscreenCanvas {
  const cachedIcon = iconCache.get(app);
  if (cachedIcon) return cachedIcon;
  const icon = new OffscreenCanvas(ICON_EDGE_PIXELS, ICON_EDGE_PIXELS);
  icon
    .getContext('2d')
    ?.putImageData(new ImageData(drawAppIcon(app, ICON_EDGE_PIXELS).data, ICON_EDGE_PIXELS), 0, 0);
  iconCache.set(app, icon);
  return icon;
}

const paintMessage: Painter = (canvas, { role, label, bounds }, { app }) => {
  const isOutgoing = role === 'outgoingMessage';
  const width = Math.min(bounds.width, measureText(canvas, label) + 2 * PADDING);
  const x = isOutgoing ? bounds.x + bounds.width - width : bounds.x;
  fillRoundRect(
    canvas,
    { ...bounds, x, width },
    18,
    isOutgoing ? formatColor(app.color) : COLORS.card,
  );
  fillText(canvas, label, x + PADDING, bounds.y + 20, {
    color: isOutgoing ? COLORS.card : COLORS.text,
    maxWidth: width - 2 * PADDING,
  });
};

const paintField: Painter = (canvas, { id, label, field, bounds }, { app, focusedWidgetId }) => {
  const { x, y, width, height } = bounds;
  const isFocused = id === focusedWidgetId;
  const text = field?.isPassword ? '•'.repeat(field.text.length) : (field?.text ?? '');
  fillRoundRect(canvas, bounds, CARD_RADIUS, isFocused ? formatColor(app.color) : COLORS.outline);
  fillRoundRect(
    canvas,
    { x: x + 1.5, y: y + 1.5, width: width - 3, height: height - 3 },
    CARD_RADIUS - 1.5,
    COLORS.card,
  );
  const caretOffset = measureText(canvas, text.slice(0, field?.selectionEnd));
  const textX = x + PADDING - Math.max(0, caretOffset - (width - 2 * PADDING));
  paintClipped(canvas, bounds, CARD_RADIUS, () => {
    fillText(canvas, text || label, textX, y + height / 2, {
      color: text ? COLORS.text : COLORS.mutedText,
    });
    if (isFocused)
      strokePath(canvas, `M${textX + caretOffset} ${y + 16} v20`, formatColor(app.color), 1.5);
  });
};

const paintMap: Painter = (canvas, { bounds }, { app, zoom }) => {
  paintClipped(canvas, bounds, CARD_RADIUS, () => {
    fillRoundRect(canvas, bounds, 0, '#e4ecdc');
    canvas.translate(bounds.x + bounds.width / 2, bounds.y + bounds.height / 2);
    canvas.scale(zoom, zoom);
    fillCircle(canvas, -90, -70, 56, '#c5dfb4');
    strokePath(canvas, 'M-800 260 C-100 40 40 190 800 -60', '#a9d3f0', 38);
    for (let offset = -720; offset <= 720; offset += 60) {
      strokePath(
        canvas,
        `M${offset - 80} -400 l160 800 M-800 ${offset + 160} l1600 -320`,
        COLORS.card,
        5,
      );
    }
    strokePath(canvas, 'M-104 80 L10 58 L-12 -58 L104 -80', formatColor(app.color), 6);
    fillCircle(canvas, 104, -80, 11, formatColor(app.color));
    fillCircle(canvas, 104, -80, 4, COLORS.card);
  });
};

export const WIDGET_PAINTERS: Record<WidgetRole, Painter> = {
  heading: (canvas, { label, bounds }, { app }) =>
    fillText(canvas, label, bounds.x + 4, bounds.y + 18, {
      size: 13,
      weight: 700,
      color: formatColor(app.color),
    }),
  text: (canvas, { label, bounds }) =>
    fillText(canvas, label, bounds.x + 4, bounds.y + 14, { color: COLORS.mutedText }),
  button(canvas, { label, bounds }, { app }) {
    fillRoundRect(canvas, bounds, 24, formatColor(app.color));
    fillText(canvas, label, bounds.x + bounds.width / 2, bounds.y + 24, {
      weight: 700,
      color: COLORS.card,
      align: 'center',
    });
  },
  row(canvas, { label, detail = '', bounds }, { app }) {
    const { x, y } = bounds;
    fillRoundRect(canvas, bounds, CARD_RADIUS, COLORS.card);
    fillCircle(canvas, x + 32, y + 32, 19, formatColor(app.color, 0.15));
    fillText(canvas, [...label][0] ?? '', x + 32, y + 33, {
      weight: 700,
      color: formatColor(app.color),
      align: 'center',
    });
    fillText(canvas, label, x + 62, y + 23, { weight: 600 });
    fillText(canvas, detail, x + 62, y + 43, {
      size: 13,
      color: COLORS.mutedText,
      maxWidth: bounds.width - 76,
    });
  },
  checkbox(canvas, { label, isChecked, bounds }, { app }) {
    const { x, y } = bounds;
    fillRoundRect(canvas, bounds, CARD_RADIUS, COLORS.card);
    fillCircle(canvas, x + 26, y + 26, 11, isChecked ? formatColor(app.color) : COLORS.outline);
    if (isChecked) strokePath(canvas, `M${x + 21} ${y + 26} l4 4 l7 -8`, COLORS.card, 2);
    else fillCircle(canvas, x + 26, y + 26, 9, COLORS.card);
    fillText(canvas, label, x + 50, y + 26, {
      color: isChecked ? COLORS.mutedText : COLORS.text,
      maxWidth: bounds.width - 64,
    });
  },
  switch(canvas, { label, isChecked, bounds }, { app }) {
    const track = { x: bounds.x + bounds.width - 58, y: bounds.y + 14, width: 44, height: 24 };
    fillRoundRect(canvas, bounds, CARD_RADIUS, COLORS.card);
    fillRoundRect(canvas, track, 12, isChecked ? formatColor(app.color) : COLORS.outline);
    fillCircle(canvas, track.x + (isChecked ? 32 : 12), track.y + 12, 9, COLORS.card);
    fillText(canvas, label, bounds.x + PADDING, bounds.y + 26);
  },
  field: paintField,
  incomingMessage: paintMessage,
  outgoingMessage: paintMessage,
  map: paintMap,
  appIcon(canvas, { label, app, bounds }) {
    const centerX = bounds.x + bounds.width / 2;
    const icon = {
      x: centerX - ICON_EDGE_DP / 2,
      y: bounds.y + 4,
      width: ICON_EDGE_DP,
      height: ICON_EDGE_DP,
    };
    if (app)
      paintClipped(canvas, icon, 16, () =>
        canvas.drawImage(getIcon(app), icon.x, icon.y, icon.width, icon.height),
      );
    fillText(canvas, label, centerX, bounds.y + 73, {
      size: 11,
      color: COLORS.card,
      align: 'center',
      maxWidth: bounds.width - 4,
    });
  },
};
