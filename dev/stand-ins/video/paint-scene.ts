import { STATUS_BAR_HEIGHT } from '../phone/display/layout';
import { LAUNCHER_PACKAGE_NAME } from '../phone/display/system-apps';
import type { Scene, SimulatedWindow } from '../phone/display/types';
import {
  COLORS,
  fillRoundRect,
  fillText,
  formatColor,
  paintClipped,
  strokePath,
  type Canvas,
} from './brush';
import { WIDGET_PAINTERS } from './paint-widget';

const TITLE_GAP = 10;

function paintWindow(canvas: Canvas, window: SimulatedWindow) {
  const { app, bounds, viewport } = window;
  if (app.packageName === LAUNCHER_PACKAGE_NAME) {
    const wallpaper = canvas.createLinearGradient(0, 0, bounds.width, bounds.height);
    [formatColor(app.color), '#7a4f9a', '#e58f6d'].forEach((color, index) =>
      wallpaper.addColorStop(index / 2, color),
    );
    fillRoundRect(canvas, bounds, 0, wallpaper);
  } else {
    fillRoundRect(canvas, bounds, 0, COLORS.page);
    fillRoundRect(
      canvas,
      { ...bounds, height: viewport.y - bounds.y - TITLE_GAP },
      0,
      formatColor(app.color),
    );
  }
  fillText(canvas, window.title, bounds.x + 20, viewport.y - 38, {
    size: 22,
    weight: 700,
    color: COLORS.card,
  });
  paintClipped(canvas, viewport, 0, () => {
    for (const widget of window.widgets) WIDGET_PAINTERS[widget.role](canvas, widget, window);
  });
}

function paintSystemBars(canvas: Canvas, { width, height }: Scene) {
  const middle = STATUS_BAR_HEIGHT / 2 + 2;
  const time = new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });
  fillText(canvas, time, 20, middle, { size: 13, weight: 600, color: COLORS.card });
  strokePath(canvas, `M${width - 62} ${middle + 4} v-2 m4 2 v-5 m4 5 v-8`, COLORS.card, 2.2);
  fillRoundRect(canvas, { x: width - 42, y: middle - 5, width: 20, height: 10 }, 3, COLORS.card);
  strokePath(canvas, `M${width / 2 - 48} ${height - 10} h96`, 'rgb(27 31 42 / 0.5)', 4);
}

/** Scales `scene` to fill the canvas. */
export function paintScene(canvas: Canvas, scene: Scene): void {
  canvas.setTransform(
    canvas.canvas.width / scene.width,
    0,
    0,
    canvas.canvas.height / scene.height,
    0,
    0,
  );
  fillRoundRect(canvas, { x: 0, y: 0, width: scene.width, height: scene.height }, 0, COLORS.text);
  for (const window of scene.windows) paintWindow(canvas, window);
  paintSystemBars(canvas, scene);
}
