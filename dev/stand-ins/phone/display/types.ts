import type { TextField } from '@nearside/phone/src/platform/accessibility';
import type { Rect, Size } from '@nearside/protocol/features/control';
import type { Color } from '../../images/raster';
import type { Glyph } from './icons';

export type WidgetRole =
  | 'heading'
  | 'text'
  | 'button'
  | 'row'
  | 'checkbox'
  | 'switch'
  | 'field'
  | 'incomingMessage'
  | 'outgoingMessage'
  | 'map'
  | 'appIcon';

export interface Widget {
  /** Unique within its page. */
  id: string;
  role: WidgetRole;
  /** For a field, its hint. */
  label: string;
  detail?: string;
  isChecked?: boolean;
  /** The app owns this object, and input changes it in place. */
  field?: TextField;
  /** The app that an `appIcon` shows. */
  app?: SimulatedApp;
  onClick?(): void;
  onLongClick?(): void;
  onSubmit?(): void;
}

export interface Page {
  title: string;
  widgets: Widget[];
}

export interface SimulatedApp {
  packageName: string;
  label: string;
  color: Color;
  glyph: Glyph;
  getPage(): Page;
  /** Returns false on the app's first page, where Back leaves the app. */
  goBack?(): boolean;
}

/** `bounds` is in dp from the display's corner, and lies outside the window when scrolled away. */
export interface PlacedWidget extends Widget {
  bounds: Rect;
}

/** What a window remembers besides its app's own state. */
export interface WindowState {
  scrollOffset: number;
  zoom: number;
  focusedWidgetId: string | null;
}

export interface SimulatedWindow extends WindowState {
  app: SimulatedApp;
  title: string;
  bounds: Rect;
  /** The part of `bounds` that scrolls. */
  viewport: Rect;
  maxScrollOffset: number;
  isFocused: boolean;
  widgets: PlacedWidget[];
}

/** Everything that one video frame shows. Sizes are in dp. */
export interface Scene extends Size {
  windows: SimulatedWindow[];
}

export function createTextField(options: Partial<TextField> = {}): TextField {
  return {
    text: '',
    selectionStart: 0,
    selectionEnd: 0,
    isPassword: false,
    isMultiline: false,
    ...options,
  };
}
