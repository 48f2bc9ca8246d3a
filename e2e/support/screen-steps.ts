import type { Scene } from '@nearside/dev/stand-ins/phone/display/types';
import type { Point } from '@nearside/protocol/features/control';

/** Quick to encode, and with another aspect ratio than the display's. */
export const SMALL_VIDEO_SIZE = { width: 160, height: 320 };

export const TASKS_PACKAGE = 'org.example.tasks';
export const CHAT_PACKAGE = 'org.example.chat';
export const MAPS_PACKAGE = 'org.example.maps';

/** Returns the center of the widget `label`, as a fraction of the display. */
export function getWidgetCenter(
  { width, height, windows }: Pick<Scene, 'width' | 'height' | 'windows'>,
  label: string,
): Point {
  const widget = windows.flatMap(({ widgets }) => widgets).find((other) => other.label === label);
  if (!widget) throw new Error(`no widget has the label "${label}"`);
  const { bounds } = widget;
  return { x: (bounds.x + bounds.width / 2) / width, y: (bounds.y + bounds.height / 2) / height };
}
