import { getErrorText } from '@nearside/protocol';
import type { ReactNode } from 'react';
import { IoRefresh } from 'react-icons/io5';
import { useStore } from 'zustand';
import { FeatureGate, usePhone, useRefusal } from '../../app';
import { Banner, Button, EmptyState, LoadingState, Spinner } from '../../components';
import { END_TEXTS } from './end-texts';
import { Stage, type StageOptions } from './Stage';
import type { Viewer } from './viewer';
import styles from './ViewerPane.module.css';

function ConsentWait({ viewer }: { viewer: Viewer }) {
  const phoneName = usePhone(viewer.pairingId)?.name;
  return (
    <EmptyState
      illustration="permission"
      title="Allow it on your phone"
      description={
        <>
          Unlock <bdi>{phoneName}</bdi>, tap Nearside’s notification or open the app, and choose
          Continue.
        </>
      }
    >
      <div className={styles.waiting}>
        <span role="status">
          <Spinner /> Waiting for your phone…
        </span>
        <Button autoFocus onClick={viewer.close}>
          Cancel
        </Button>
      </div>
    </EmptyState>
  );
}

/** Every state of a viewer. `children` is shown while it is idle. */
export function ViewerPane({ children, ...stageOptions }: StageOptions & { children: ReactNode }) {
  const { viewer } = stageOptions;
  const state = useStore(viewer.store);
  const feature = viewer.packageName === null ? 'screen' : 'apps';
  const refusal = useRefusal(viewer.pairingId, feature, { isLanOnly: true });

  function renderState() {
    if (state.status === 'idle') return children;
    if (state.status === 'active') {
      if (state.frameSize)
        return <Stage {...stageOptions} state={state} frameSize={state.frameSize} />;
      return state.stream?.hasConsent === false ? (
        <ConsentWait viewer={viewer} />
      ) : (
        <LoadingState label="Connecting to your phone’s screen…" />
      );
    }
    const texts =
      state.status === 'ended'
        ? END_TEXTS[state.reason]
        : ({
            illustration: 'error',
            title: feature === 'apps' ? 'Could not open the app' : 'Could not show your screen',
            description: getErrorText(state.code),
          } as const);
    return (
      <div role="status" className={styles.outcome}>
        <EmptyState {...texts}>
          <Button variant="primary" icon={IoRefresh} onClick={viewer.start}>
            {feature === 'apps' ? 'Open again' : 'Start again'}
          </Button>
        </EmptyState>
      </div>
    );
  }

  return (
    <>
      {refusal && state.status === 'ended' && (
        <Banner tone="neutral" title={END_TEXTS[state.reason].title} className={styles.banner} />
      )}
      <FeatureGate pairingId={viewer.pairingId} feature={feature} isLanOnly>
        {renderState()}
      </FeatureGate>
    </>
  );
}
