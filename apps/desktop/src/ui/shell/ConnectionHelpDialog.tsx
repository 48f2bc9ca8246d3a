import {
  formatRelativeTime,
  getConnectionAdvice,
  type RouteAdvice,
  type RouteStatus,
} from '@nearside/design';
import { hasPermissions } from '@nearside/protocol';
import { IoRefresh } from 'react-icons/io5';
import { trpc, useMutation, useQuery, type PhoneSummary } from '../api';
import { closeDialog, showErrorToast, useNow } from '../app';
import {
  Banner,
  Button,
  Dialog,
  LoadingState,
  Pill,
  SettingsRow,
  showToast,
  type Tone,
} from '../components';
import styles from './ConnectionHelpDialog.module.css';
import { CONNECTION_STYLES } from './PhoneArtwork';

const STATUS_TONES: Record<RouteStatus, Tone> = {
  connected: 'success',
  standby: 'neutral',
  off: 'neutral',
  waiting: 'warning',
  failed: 'error',
};

function RouteCard({ advice, port }: { advice: RouteAdvice; port: number }) {
  const now = useNow();
  const { route, name, status, statusText, lastAttemptAt, causes } = advice;
  const idleText = route === 'lan' ? 'Your phone has not reached this computer' : 'Not used yet';
  return (
    <section aria-label={name} className={styles.route}>
      <SettingsRow
        icon={CONNECTION_STYLES[route].icon}
        title={name}
        description={
          lastAttemptAt === null
            ? idleText
            : `Last attempt ${formatRelativeTime(lastAttemptAt, now)}`
        }
      >
        <Pill tone={STATUS_TONES[status]}>{statusText}</Pill>
      </SettingsRow>
      {causes.length > 0 && (
        // The dialog scrolls in a short window, and this list gives the keyboard a stop inside it.
        <ul tabIndex={0} className={styles.causes}>
          {causes.map(({ id, title, fix }) => (
            <li key={id}>
              <strong>{title}</strong>
              {fix} {id === 'firewall' && `It listens on TCP port ${port}.`}
            </li>
          ))}
        </ul>
      )}
    </section>
  );
}

function Advice({ phone: { route, attempts, profile } }: { phone: PhoneSummary }) {
  const { data: info } = useQuery(trpc.app.getInfo.queryOptions());
  if (!info) return <LoadingState label="Checking the connection…" />;

  const { generalCauses, routes } = getConnectionAdvice({
    device: 'desktop',
    route,
    attempts,
    isRelayAllowed: profile?.isRelayAllowed ?? true,
    hasBackend: info.isBackendConfigured,
    networkType: info.listener.addresses.length > 0 ? 'other' : 'none',
    isBatteryRestricted: profile !== null && !hasPermissions(profile, ['background']),
  });
  return (
    <>
      {generalCauses.map(({ id, title, fix }) => (
        <Banner key={id} tone="warning" title={title}>
          {fix}
        </Banner>
      ))}
      {routes.map((advice) => (
        <RouteCard key={advice.route} advice={advice} port={info.listener.port} />
      ))}
    </>
  );
}

export function ConnectionHelpDialog({ phone }: { phone: PhoneSummary }) {
  const reconnect = useMutation(
    trpc.phones.reconnect.mutationOptions({
      onSuccess: () => showToast('Trying to reach your phone', { tone: 'info' }),
      onError: showErrorToast,
    }),
  );
  return (
    <Dialog
      title={phone.route === null ? 'Why can’t I connect?' : 'Connection details'}
      width={560}
      onClose={closeDialog}
      actions={
        <>
          {phone.route !== 'lan' && (
            <Button
              icon={IoRefresh}
              isLoading={reconnect.isPending}
              onClick={() => reconnect.mutate()}
            >
              Try again
            </Button>
          )}
          <Button data-autofocus variant="primary" onClick={closeDialog}>
            Done
          </Button>
        </>
      }
    >
      <Advice phone={phone} />
    </Dialog>
  );
}
