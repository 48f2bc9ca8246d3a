import { TAGLINE } from '@nearside/design';
import { IoLockClosed } from 'react-icons/io5';
import { api, trpc, useQuery } from '../api';
import { showErrorToast, usePhones } from '../app';
import { Banner, LoadingState } from '../components';
import styles from './PairingPage.module.css';
import { ConfirmStep, FailureStep, OfferStep } from './PairingSteps';
import { usePairingState } from './use-pairing-state';

const INSTRUCTIONS = [
  {
    title: 'Open Nearside on your phone',
    detail: 'Tap Pair with computer or Add computer.',
  },
  { title: 'Scan the code', detail: 'Point the phone’s camera at this screen.' },
  { title: 'Compare the numbers', detail: 'Both devices show six digits. Allow it on each.' },
];

const createOffer = () => api.pairing.createOffer.mutate().catch(showErrorToast);
const allowPairing = () => api.pairing.allow.mutate().catch(showErrorToast);
const declinePairing = () => api.pairing.reset.mutate().catch(showErrorToast);

function NetworkNotice() {
  const { data: info } = useQuery(trpc.app.getInfo.queryOptions());
  if (!info) return null;
  if (info.listener.addresses.length === 0) {
    return (
      <Banner tone="warning" title="This computer is not on a network">
        Connect it to Wi-Fi or plug in a cable, then refresh the code.
      </Banner>
    );
  }
  if (!info.isBackendConfigured) {
    return (
      <Banner title="Use the same network on both devices">
        This copy of Nearside was built without a Firebase project, so it has no relay.
      </Banner>
    );
  }
  return null;
}

export function PairingPage() {
  const state = usePairingState();
  const isFirstPhone = usePhones().length === 0;
  const currentIndex = state.step === 'confirming' ? INSTRUCTIONS.length - 1 : 0;

  return (
    <div className={styles.page}>
      <div className={styles.introduction}>
        <div>
          <h2 className={styles.title}>{isFirstPhone ? TAGLINE : 'Add another phone.'}</h2>
          <p className={styles.lead}>
            Texts, calls, notifications, photos and files, without picking up your phone.
          </p>
        </div>
        <ol className={styles.instructions}>
          {INSTRUCTIONS.map(({ title, detail }, index) => (
            <li key={title} aria-current={index === currentIndex ? 'step' : undefined}>
              <strong>{title}</strong>
              {detail}
            </li>
          ))}
        </ol>
        <NetworkNotice />
        <p className={styles.privacy}>
          <IoLockClosed aria-hidden /> End-to-end encrypted. No account needed.
        </p>
      </div>

      <section aria-label="Pairing" className={styles.card}>
        {state.step === 'idle' && <LoadingState label="Creating a code…" />}
        {state.step === 'offering' && <OfferStep state={state} onRefresh={createOffer} />}
        {state.step === 'confirming' && (
          <ConfirmStep state={state} onAllow={allowPairing} onDecline={declinePairing} />
        )}
        {state.step === 'paired' && <LoadingState label="Connecting…" />}
        {state.step === 'failed' && <FailureStep error={state.error} onRefresh={createOffer} />}
      </section>
    </div>
  );
}
