import type { Unsubscribe } from '@nearside/link';
import type {
  KeyPress,
  NavigationAction,
  Point,
  Rect,
  Size,
} from '@nearside/protocol/features/control';

export interface DisplayWindow {
  /** `divider` separates the two apps of a split screen. */
  type: 'application' | 'divider' | 'system';
  /** Null when Android does not reveal the window's content. */
  packageName: string | null;
  /** True for Nearside's own windows. */
  isOwn: boolean;
  isFocused: boolean;
  /** True when a focused or application window holds a dialog's positive button or a credential prompt. */
  hasConfirmButton: boolean;
  bounds: Rect;
}

/** Sizes and positions are display pixels in the current rotation. */
export interface DisplayState extends Size {
  /** Also true while the screen is off. */
  isLocked: boolean;
  /** The visible windows, topmost first. */
  windows: DisplayWindow[];
}

/** One straight movement of one finger, in whole display pixels. */
export interface Stroke {
  pointerId: number;
  from: Point;
  to: Point;
  /** The finger is still down at `from` after the previous gesture. */
  isContinuation: boolean;
  /** The finger stays down at `to`. */
  willContinue: boolean;
}

/** Indexes are UTF-16 offsets; `selectionEnd` is the caret, and can precede `selectionStart`. */
export interface TextField {
  /** A password field reports one mask character for each code unit. */
  text: string;
  selectionStart: number;
  selectionEnd: number;
  isPassword: boolean;
  isMultiline: boolean;
}

/**
 * Input through the accessibility service. While the service is off, every method resolves to null
 * or false. `packageName` selects the focused field of that app; null, that of the display.
 */
export interface Accessibility {
  getDisplayState(): Promise<DisplayState | null>;
  /** Reports a change of the windows, and the service being turned on or off. */
  onDisplayStateChange(listener: () => void): Unsubscribe;
  /**
   * Resolves when the gesture ends: to false if Android cancelled it, which releases every finger.
   * A gesture must continue each finger that is down, and must press, move or lift at least one.
   */
  dispatchGesture(strokes: Stroke[], durationMs: number): Promise<boolean>;
  navigate(action: NavigationAction): Promise<boolean>;
  /** Types as a keyboard does. False before Android 14, and without a focused editor. */
  commitText(text: string): Promise<boolean>;
  /** False in the same cases as `commitText`. */
  sendKey(keyPress: KeyPress): Promise<boolean>;
  getTextField(packageName: string | null): Promise<TextField | null>;
  /** Replaces the whole text of the field. */
  setText(packageName: string | null, text: string): Promise<boolean>;
  setSelection(packageName: string | null, start: number, end: number): Promise<boolean>;
  /** Runs the field's Send, Search or Done action. False before Android 11. */
  submitTextField(packageName: string | null): Promise<boolean>;
}
