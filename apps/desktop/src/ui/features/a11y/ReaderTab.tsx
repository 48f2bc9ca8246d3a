import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { FeatureGate, type PhoneProps } from '../../app';
import { LiveRegions } from './LiveRegions';
import { ReadingPanel, StartPanel } from './ReaderPanels';
import { createReadingSession } from './reading-session';

export function ReaderTab({ pairingId }: PhoneProps) {
  const [session] = useState(() => createReadingSession(pairingId));
  const state = useStore(session.store);
  useEffect(() => () => session.stop(), [session]);

  const Panel = state.status === 'stopped' ? StartPanel : ReadingPanel;
  return (
    <>
      <FeatureGate pairingId={pairingId} feature="a11y" isLanOnly>
        <Panel session={session} state={state} />
      </FeatureGate>
      {/* Outside the gate, so that the user hears when the phone becomes unavailable. */}
      <LiveRegions utterances={state.utterances} />
    </>
  );
}
