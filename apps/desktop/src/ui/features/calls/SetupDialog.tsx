import { useMutation } from '@tanstack/react-query';
import { IoBluetooth, IoCall, IoPhonePortraitOutline } from 'react-icons/io5';
import { getApiErrorText } from '../../api';
import { Banner, Button, Dialog } from '../../components';
import { closeSetupDialog, placeCall, type SetupRequest } from './call-actions';
import { SETUP_TEXTS } from './setup-texts';
import styles from './SetupDialog.module.css';
import { useLine } from './use-line';

/** Follows the phone, so that the steps advance as the user completes them. */
export function SetupDialog({ pairingId, reason, number }: SetupRequest) {
  const { audio, unavailableReason } = useLine(pairingId);
  const isReady = audio === 'computer';
  const { title, explanation, steps } = SETUP_TEXTS[unavailableReason ?? reason];
  const { mutate, isPending, error } = useMutation({
    mutationFn: (dialedNumber: string) =>
      placeCall(pairingId, dialedNumber, isReady ? 'computer' : 'phone'),
    onSuccess: closeSetupDialog,
  });

  return (
    <Dialog
      title={number === null ? 'Call audio' : 'Call not placed'}
      width={460}
      onClose={closeSetupDialog}
      actions={
        <>
          <Button data-autofocus onClick={closeSetupDialog}>
            {number === null ? 'Done' : 'Cancel'}
          </Button>
          {number !== null && (
            <Button
              variant="primary"
              icon={isReady ? IoCall : IoPhonePortraitOutline}
              isLoading={isPending}
              onClick={() => mutate(number)}
            >
              {isReady ? 'Call' : 'Call using the phone’s audio'}
            </Button>
          )}
        </>
      }
    >
      <div className={styles.content}>
        {isReady ? (
          <Banner tone="success" title="Bluetooth is connected">
            Calls use this computer’s speakers and microphone.
          </Banner>
        ) : (
          <Banner tone="warning" icon={IoBluetooth} title={title}>
            {explanation}
          </Banner>
        )}
        {!isReady && steps.length > 0 && (
          <ol aria-label="Set-up steps" className={styles.steps}>
            {steps.map((step) => (
              <li key={step}>{step}</li>
            ))}
          </ol>
        )}
        {error && <Banner tone="error">{getApiErrorText(error)}</Banner>}
      </div>
    </Dialog>
  );
}
