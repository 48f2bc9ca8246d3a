import { runInBackground, type Peer } from '@nearside/link';
import {
  commandSent,
  readingStopped,
  reportSent,
  startReading,
  type EndReason,
} from '@nearside/protocol/features/a11y';
import { createStore } from 'zustand/vanilla';
import type { FeatureContext } from '../../runtime/context';
import { startReader, type Reader } from './reader';

interface ReadingSession {
  id: string;
  peer: Peer;
  reader: Reader;
}

const NOTICE_ID = 'a11y-reading';

/** The accessibility bridge. One computer reads at a time, and a new session replaces the old one. */
export function createA11yFeature({ services, logger, onComputer }: FeatureContext) {
  const store = createStore(() => ({ session: null as ReadingSession | null }));
  const dismissNotice = () =>
    runInBackground(logger, 'a11y.dismissNotice', services.notifier.dismiss(NOTICE_ID));
  // The previous process can have ended during a session.
  dismissNotice();

  function endSession(reason: EndReason | null): void {
    const { session } = store.getState();
    if (!session) return;
    session.reader.stop();
    store.setState({ session: null });
    if (reason)
      session.peer.send(reportSent, { sessionId: session.id, report: { type: 'end', reason } });
    dismissNotice();
  }

  function startSession(peer: Peer, id: string): void {
    endSession('replaced');
    const reader = startReader(services, logger, (report) =>
      peer.send(reportSent, { sessionId: id, report }),
    );
    store.setState({ session: { id, peer, reader } });
    const notice = {
      id: NOTICE_ID,
      title: `${peer.store.getState().name} is reading this screen`,
      body: 'Open Nearside to stop it',
    };
    runInBackground(logger, 'a11y.showNotice', services.notifier.show(notice));
  }

  onComputer(({ peer }) => {
    function findSession(sessionId: string): ReadingSession | null {
      const { session } = store.getState();
      return session?.peer === peer && session.id === sessionId ? session : null;
    }
    function endOwnSession() {
      if (store.getState().session?.peer === peer) endSession(null);
    }

    peer.handle(startReading, ({ sessionId }) => {
      startSession(peer, sessionId);
      return {};
    });
    peer.subscribe(commandSent, ({ sessionId, command }) =>
      findSession(sessionId)?.reader.handleCommand(command),
    );
    peer.subscribe(readingStopped, ({ sessionId }) => {
      if (findSession(sessionId)) endSession(null);
    });
    peer.runWhileAvailable('a11y', () => endOwnSession);
    peer.onDispose(endOwnSession);
  });

  return { store, stopReading: () => endSession('stopped_on_phone') };
}
