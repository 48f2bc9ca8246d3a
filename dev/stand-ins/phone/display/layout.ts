import type { Point, Rect, Size } from '@nearside/protocol/features/control';
import type {
  PlacedWidget,
  SimulatedApp,
  SimulatedWindow,
  Widget,
  WidgetRole,
  WindowState,
} from './types';

/** Display pixels in one dp. */
export const DENSITY = 3;
export const PORTRAIT_SIZE: Size = { width: 360, height: 800 };
export const STATUS_BAR_HEIGHT = 32;
export const DIVIDER_THICKNESS = 6;

const TITLE_HEIGHT = 64;
const MARGIN = 16;
const GAP = 8;
const ICON_CELL_WIDTH = 82;

const WIDGET_HEIGHTS: Record<WidgetRole, number> = {
  heading: 28,
  text: 28,
  button: 48,
  row: 64,
  checkbox: 52,
  switch: 52,
  field: 52,
  incomingMessage: 40,
  outgoingMessage: 40,
  map: 300,
  appIcon: 88,
};

export function containsPoint({ x, y, width, height }: Rect, point: Point): boolean {
  return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
}

/** Returns the bounds of one app, or of two apps with the divider between them. */
export function splitDisplay(
  size: Size,
  appCount: number,
): { panes: Rect[]; divider: Rect | null } {
  const display = { x: 0, y: 0, ...size };
  if (appCount < 2) return { panes: [display], divider: null };
  const [position, length] =
    size.height > size.width ? (['y', 'height'] as const) : (['x', 'width'] as const);
  const paneLength = (size[length] - DIVIDER_THICKNESS) / 2;
  const pane = { ...display, [length]: paneLength };
  return {
    panes: [pane, { ...pane, [position]: paneLength + DIVIDER_THICKNESS }],
    divider: { ...display, [position]: paneLength, [length]: DIVIDER_THICKNESS },
  };
}

/** App icons flow in rows. Every other widget takes a row of its own. */
function placeWidgets(widgets: Widget[], viewport: Rect, scrollOffset: number): PlacedWidget[] {
  const contentWidth = viewport.width - 2 * MARGIN;
  const cursor = { x: 0, y: 0 };
  return widgets.map((widget) => {
    const width = widget.role === 'appIcon' ? ICON_CELL_WIDTH : contentWidth;
    const height = WIDGET_HEIGHTS[widget.role];
    const bounds = {
      x: viewport.x + MARGIN + cursor.x,
      y: viewport.y + cursor.y - scrollOffset,
      width,
      height,
    };
    cursor.x += width;
    if (cursor.x + width > contentWidth)
      Object.assign(cursor, { x: 0, y: cursor.y + height + GAP });
    return { ...widget, bounds };
  });
}

export function layOutWindow(
  app: SimulatedApp,
  bounds: Rect,
  state: WindowState,
  isFocused: boolean,
): SimulatedWindow {
  const { title, widgets } = app.getPage();
  const headerHeight = TITLE_HEIGHT + (bounds.y === 0 ? STATUS_BAR_HEIGHT : 0);
  const viewport = { ...bounds, y: bounds.y + headerHeight, height: bounds.height - headerHeight };
  const lastBounds = placeWidgets(widgets, viewport, 0).at(-1)?.bounds;
  const contentHeight = lastBounds ? lastBounds.y + lastBounds.height + 2 * MARGIN - viewport.y : 0;
  const maxScrollOffset = Math.max(0, contentHeight - viewport.height);
  const scrollOffset = Math.min(state.scrollOffset, maxScrollOffset);
  return {
    ...state,
    app,
    title,
    bounds,
    viewport,
    isFocused,
    scrollOffset,
    maxScrollOffset,
    widgets: placeWidgets(widgets, viewport, scrollOffset),
  };
}
