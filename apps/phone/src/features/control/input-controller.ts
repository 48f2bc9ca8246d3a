import { getErrorCode, LinkError, type ErrorCode } from '@nearside/protocol';
import type { Input, Point, Size } from '@nearside/protocol/features/control';
import type { Accessibility, DisplayState } from '../../platform/accessibility';
import { getInputRefusal, getNavigationRefusal } from './input-guard';
import { createInputQueue, type Command } from './input-queue';
import { createKeyboard } from './keyboard';
import { createTouchscreen, toDisplayPixel } from './touchscreen';
import { createWheel } from './wheel';

/** Returns the `packageName` argument of `Keyboard`, so that keys never reach another visible app. */
function getUnfocusedTarget({ windows }: DisplayState, packageName: string | null): string | null {
  const appWindows = windows.filter(
    (window) => packageName !== null && window.packageName === packageName,
  );
  const isSplit = windows.some(({ type }) => type === 'divider');
  return isSplit && appWindows.length > 0 && !appWindows.some(({ isFocused }) => isFocused)
    ? packageName
    : null;
}

/** Performs a computer's input on the phone, and reports each refusal. */
export function createInputController(
  accessibility: Accessibility,
  onRefusal: (code: ErrorCode) => void,
) {
  const touchscreen = createTouchscreen(accessibility);
  const wheel = createWheel(touchscreen);
  const keyboard = createKeyboard(accessibility);
  /** As of the latest press. A change of the display lifts every pointer. */
  let displaySize: Size = { width: 1, height: 1 };

  const toPositions = (points: Iterable<[number, Point]>) =>
    new Map(
      Array.from(points, ([pointerId, point]) => [pointerId, toDisplayPixel(point, displaySize)]),
    );

  async function checkDisplay(getRefusal = getInputRefusal): Promise<DisplayState> {
    const state = await accessibility.getDisplayState();
    const refusal = getRefusal(state);
    if (refusal || !state) throw new LinkError(refusal ?? 'permission_needed');
    return state;
  }

  /** Moves and lifts need no check: Android delivers them to the window that received the press. */
  async function runCommand(command: Command): Promise<unknown> {
    switch (command.type) {
      case 'pointer': {
        if (command.action === 'down') displaySize = await checkDisplay();
        const positions = toPositions([[command.pointerId, command]]);
        return command.action === 'down'
          ? touchscreen.pressPointers(positions)
          : touchscreen.liftPointers(positions);
      }
      case 'move':
        return touchscreen.movePointers(toPositions(command.points));
      case 'release':
        return touchscreen.liftAllPointers();
      case 'scroll':
        return touchscreen.isPressed() || wheel.scroll(command, await checkDisplay());
      case 'pinch':
        return touchscreen.isPressed() || wheel.pinch(command, await checkDisplay());
      case 'navigate':
        await checkDisplay(getNavigationRefusal);
        return accessibility.navigate(command.action);
      case 'key':
        return keyboard.pressKey(
          command,
          getUnfocusedTarget(await checkDisplay(), command.packageName),
        );
      case 'text': {
        const target = getUnfocusedTarget(await checkDisplay(), command.packageName);
        if (!(await keyboard.typeText(command.text, target))) throw new LinkError('no_text_field');
      }
    }
  }

  const queue = createInputQueue(async (command) => {
    await runCommand(command).catch((error: unknown) => onRefusal(getErrorCode(error)));
  });

  /** Drops the input that waits, and lifts every pointer. */
  function reset() {
    queue.clear();
    queue.add({ type: 'release' }, null);
  }

  return {
    reset,
    handleInput(input: Input, packageName: string | null): void {
      if (queue.add(input, packageName)) return;
      reset();
      onRefusal('unavailable');
    },
  };
}
