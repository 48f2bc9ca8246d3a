import type { Refusal, Report } from '@nearside/protocol/features/a11y';
import type { PhoneServices } from '../../platform/services';
import { getInputRefusal } from '../control/input-guard';
import { findInitialItem, findSuccessor } from './cursor';
import { listItems, type Item } from './focus-order';
import { limitText } from './node-description';

export type ReaderServices = Pick<PhoneServices, 'accessibility' | 'nodeTrees' | 'scheduler'>;

export interface ScreenState {
  /** Differs between two screens. */
  key: string;
  title: string;
  items: Item[];
  focusedItem: Item | undefined;
  refusal: Refusal | null;
}

const EMPTY_STATE: ScreenState = {
  key: '',
  title: '',
  items: [],
  focusedItem: undefined,
  refusal: null,
};
const MAX_REMEMBERED_SCREEN_COUNT = 10;

/** Returns what the computer must hear about the step from `previous` to `current`, if anything. */
function getReport(previous: ScreenState | null, current: ScreenState): Report | null {
  const { key, title, focusedItem, refusal } = current;
  if (refusal) return refusal === previous?.refusal ? null : { type: 'refusal', refusal };
  const node = focusedItem?.description ?? null;
  const isNewScreen = key !== previous?.key;
  if (isNewScreen || focusedItem?.node.id !== previous.focusedItem?.node.id)
    return { type: 'focus', screenTitle: title, isNewScreen, node };
  const hasChanged = JSON.stringify(node) !== JSON.stringify(previous.focusedItem?.description);
  return node && hasChanged ? { type: 'change', node } : null;
}

export type FocusTracker = ReturnType<typeof createFocusTracker>;

/**
 * Keeps the bridge's own focus. Android's accessibility focus needs touch exploration, which would
 * change what a finger does on the phone.
 */
export function createFocusTracker(
  { accessibility, nodeTrees }: ReaderServices,
  sendReport: (report: Report) => void,
) {
  let state = EMPTY_STATE;
  let reportedState: ScreenState | null = null;
  /** Latest first, so that Back returns the focus to the row that was opened. */
  let earlierStates: ScreenState[] = [];

  async function readState(): Promise<ScreenState> {
    const tree = await nodeTrees.readTree();
    // Checked after the read, so that a protected screen that opens meanwhile is not reported.
    const refusal = getInputRefusal(await accessibility.getDisplayState());
    if (refusal || !tree) return { ...EMPTY_STATE, refusal };
    const key = `${tree.windowId} ${tree.title}`;
    const items = listItems(tree.root);
    const focusedItem =
      key === state.key && state.focusedItem
        ? findSuccessor(state.items, state.focusedItem, items)
        : findInitialItem(items, earlierStates.find((other) => other.key === key)?.focusedItem);
    return { key, title: limitText(tree.title), items, focusedItem, refusal };
  }

  return {
    getState: () => state,

    async refresh(): Promise<void> {
      const nextState = await readState();
      if (nextState.key !== state.key)
        earlierStates = [state, ...earlierStates].slice(0, MAX_REMEMBERED_SCREEN_COUNT);
      state = nextState;
    },

    setFocusedItem(focusedItem: Item): void {
      state = { ...state, focusedItem };
      // The next report describes the whole item, even if its view is the one that had the focus.
      reportedState &&= { ...reportedState, focusedItem: undefined };
    },

    /** Makes the next report complete. */
    resetReports(): void {
      reportedState = null;
    },

    reportChanges(): void {
      const report = getReport(reportedState, state);
      reportedState = state;
      if (report) sendReport(report);
    },
  };
}
