import { IoBluetooth } from 'react-icons/io5';
import type { PhoneProps } from '../../app';
import { Banner, Button, Pill } from '../../components';
import { openSetupDialog } from './call-actions';
import styles from './CallPane.module.css';
import { SETUP_TEXTS } from './setup-texts';
import type { Line } from './use-line';

export function AudioStatus({ pairingId, line }: PhoneProps & { line: Line }) {
  const { audio, unavailableReason: reason } = line;
  if (reason === null) {
    return (
      <div className={styles.audio}>
        {audio && (
          <Pill tone="success" icon={IoBluetooth}>
            Bluetooth connected for calls
          </Pill>
        )}
      </div>
    );
  }
  const { title, steps } = SETUP_TEXTS[reason];
  return (
    <Banner
      tone="warning"
      icon={IoBluetooth}
      className={styles.audioWarning}
      action={
        <Button size="small" onClick={() => openSetupDialog({ pairingId, reason, number: null })}>
          {steps.length > 0 ? 'Set up' : 'Details'}
        </Button>
      }
    >
      {title}
    </Banner>
  );
}
