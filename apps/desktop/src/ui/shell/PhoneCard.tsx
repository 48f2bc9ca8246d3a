import { CONNECTION_TEXTS, formatRelativeTime } from '@nearside/design';
import {
  IoAddOutline,
  IoChevronDown,
  IoHelpCircleOutline,
  IoPhonePortraitOutline,
} from 'react-icons/io5';
import type { PhoneSummary } from '../api';
import {
  getConnectionStatus,
  navigate,
  openDialog,
  selectPhone,
  useNow,
  usePhones,
  useRoute,
} from '../app';
import { Button, Menu, type MenuItem } from '../components';
import { FeatureSlot } from './FeatureSlot';
import { CONNECTION_STYLES, PhoneArtwork } from './PhoneArtwork';
import styles from './PhoneCard.module.css';

function switchPhone(pairingId: string) {
  selectPhone(pairingId);
  // The route's parameters identify items of the previous phone.
  navigate(useRoute.getState().page, {}, { shouldReplace: true });
}

function PhoneSwitcher({ phone }: { phone: PhoneSummary }) {
  const items: MenuItem[] = [
    ...usePhones().map((candidate) => ({
      label: candidate.name,
      description: CONNECTION_TEXTS[getConnectionStatus(candidate)],
      icon: IoPhonePortraitOutline,
      isChecked: candidate.pairingId === phone.pairingId,
      onSelect: () => switchPhone(candidate.pairingId),
    })),
    {
      label: 'Add phone',
      icon: IoAddOutline,
      hasSeparatorBefore: true,
      onSelect: () => navigate('pair'),
    },
    {
      label: 'Connection details',
      icon: IoHelpCircleOutline,
      onSelect: () => openDialog('connectionHelp'),
    },
  ];
  return (
    <Menu
      label="Phones"
      placement="bottomStart"
      items={items}
      renderTrigger={(props) => (
        <button type="button" title="Switch phone" className={styles.name} {...props}>
          <bdi>{phone.name}</bdi>
          <IoChevronDown aria-hidden />
        </button>
      )}
    />
  );
}

export function PhoneCard({ phone }: { phone: PhoneSummary }) {
  const now = useNow();
  const status = getConnectionStatus(phone);
  return (
    <section
      aria-label="Phone status"
      data-tone={CONNECTION_STYLES[status].tone}
      className={styles.card}
    >
      <div className={styles.identity}>
        <PhoneArtwork status={status} width={54} />
        <div className={styles.text}>
          <PhoneSwitcher phone={phone} />
          <p role="status" className={styles.status}>
            {CONNECTION_TEXTS[status]}
          </p>
          {status === 'offline' && phone.lastSeenAt !== null && (
            <p className={styles.lastSeen}>Last seen {formatRelativeTime(phone.lastSeenAt, now)}</p>
          )}
          <div className={styles.details}>
            <FeatureSlot slot="PhoneDetails" pairingId={phone.pairingId} />
          </div>
        </div>
      </div>
      {status === 'offline' && (
        <Button
          size="small"
          icon={IoHelpCircleOutline}
          onClick={() => openDialog('connectionHelp')}
        >
          Why can’t I connect?
        </Button>
      )}
      <div className={styles.actions}>
        <FeatureSlot slot="PhoneActions" pairingId={phone.pairingId} />
      </div>
    </section>
  );
}
