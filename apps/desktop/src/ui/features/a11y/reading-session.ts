import type { Command, FocusedNode, Refusal, Report } from '@nearside/protocol/features/a11y';
import { createStore } from 'zustand/vanilla';
import { api, getApiErrorText } from '../../api';
import { speakWithVoice } from './speech';
import { END_TEXTS, getUtterance } from './utterances';

export interface Utterance {
  id: number;
  text: string;
  /** Replaces what is being spoken, instead of waiting for it. */
  isInterrupting: boolean;
  isForScreenReader: boolean;
}

export interface ReadingState {
  status: 'stopped' | 'starting' | 'reading';
  /** Why the latest session ended, unless the user left it. */
  endText: string | null;
  screenTitle: string;
  node: FocusedNode | null;
  refusal: Refusal | null;
  /** Latest first. */
  utterances: Utterance[];
}

const STOPPED_STATE: ReadingState = {
  status: 'stopped',
  endText: null,
  screenTitle: '',
  node: null,
  refusal: null,
  utterances: [],
};
const MAX_UTTERANCE_COUNT = 8;

export type ReadingSession = ReturnType<typeof createReadingSession>;

/** Holds the phone's text in memory only, and drops it when reading stops. */
export function createReadingSession(pairingId: string) {
  const store = createStore(() => STOPPED_STATE);
  let connection: { sessionId: string; unsubscribe(): void } | null = null;
  let utteranceCount = 0;

  function speak(text: string, isInterrupting = true): void {
    const isForScreenReader = !speakWithVoice(text, isInterrupting);
    const utterance = { id: utteranceCount++, text, isInterrupting, isForScreenReader };
    store.setState(({ utterances }) => ({
      utterances: [utterance, ...utterances].slice(0, MAX_UTTERANCE_COUNT),
    }));
  }

  function stop(endText: string | null = null): void {
    if (!connection) return;
    connection.unsubscribe();
    connection = null;
    store.setState({ ...STOPPED_STATE, endText });
    speak(endText ?? 'Left the Reader');
  }

  function handleReport(report: Report): void {
    if (report.type === 'end') return stop(END_TEXTS[report.reason]);
    const { node, status } = store.getState();
    // The first words wait for the screen reader to finish saying how to leave.
    speak(getUtterance(report, node), report.type !== 'announcement' && status === 'reading');
    store.setState({ status: 'reading' });
    if (report.type === 'focus')
      store.setState({ screenTitle: report.screenTitle, node: report.node, refusal: null });
    if (report.type === 'change') store.setState({ node: report.node });
    if (report.type === 'refusal')
      store.setState({ screenTitle: '', node: null, refusal: report.refusal });
  }

  return {
    store,
    speak,
    stop,

    start(): void {
      const sessionId = crypto.randomUUID();
      store.setState({ ...STOPPED_STATE, status: 'starting' });
      const { unsubscribe } = api.a11y.read.subscribe(
        { pairingId, sessionId },
        { onData: handleReport, onError: (error) => stop(getApiErrorText(error)) },
      );
      connection = { sessionId, unsubscribe };
    },

    sendCommand(command: Command): void {
      if (!connection) return;
      api.a11y.sendCommand
        .mutate({ pairingId, sessionId: connection.sessionId, command })
        .catch((error: unknown) => speak(getApiErrorText(error)));
    },
  };
}
