import { clamp, FULL_DISPLAY, type Rect } from '@nearside/protocol/features/control';
import { MAX_VISIBLE_APP_COUNT, type ControlState } from '@nearside/protocol/features/screen';
import type { DisplayState } from '../../platform/accessibility';
import { getInputRefusal } from './input-guard';

/**
 * Returns the side of `divider` that holds `bounds`. The pane stays the same while the app shows a
 * dialog, when Android reports only the dialog's bounds.
 */
function getPane(display: DisplayState, divider: Rect, bounds: Rect): Rect {
  const [position, length] =
    divider.width > divider.height ? (['y', 'height'] as const) : (['x', 'width'] as const);
  const getCenter = (rect: Rect) =>
    clamp((rect[position] + rect[length] / 2) / display[length], 0, 1);
  const boundary = getCenter(divider);
  return getCenter(bounds) < boundary
    ? { ...FULL_DISPLAY, [length]: boundary }
    : { ...FULL_DISPLAY, [position]: boundary, [length]: 1 - boundary };
}

function listVisibleApps(display: DisplayState): NonNullable<ControlState['visibleApps']> {
  const divider = display.windows.find(({ type }) => type === 'divider');
  const regions = new Map<string, Rect>();
  for (const { type, packageName, bounds } of display.windows) {
    if (type !== 'application' || packageName === null) continue;
    regions.set(packageName, divider ? getPane(display, divider.bounds, bounds) : FULL_DISPLAY);
  }
  return Array.from(regions, ([packageName, region]) => ({ packageName, region })).slice(
    0,
    MAX_VISIBLE_APP_COUNT,
  );
}

export function getControlState(display: DisplayState | null): ControlState {
  return {
    inputRefusal: getInputRefusal(display),
    visibleApps: display && listVisibleApps(display),
  };
}
