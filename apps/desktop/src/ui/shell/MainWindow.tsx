import { lazy } from 'react';
import { IoArrowBack, IoSettingsOutline } from 'react-icons/io5';
import { api } from '../api';
import { navigate, showErrorToast, useRoute, useSelectedPhone } from '../app';
import { Button, IconButton } from '../components';
import { SettingsPage } from '../settings/SettingsPage';
import { BarePage } from './BarePage';
import { PageBoundary } from './Boundary';
import { FeatureSlot } from './FeatureSlot';
import { Shell } from './Shell';

const PairingPage = lazy(async () => ({
  default: (await import('../pairing/PairingPage')).PairingPage,
}));

function cancelPairing() {
  navigate('');
  api.pairing.reset.mutate().catch(showErrorToast);
}

export function MainWindow() {
  const page = useRoute((route) => route.page);
  const phone = useSelectedPhone();

  if (!phone && page === 'settings') {
    return (
      <BarePage
        title="Settings"
        actions={
          <Button icon={IoArrowBack} onClick={() => navigate('')}>
            Back to pairing
          </Button>
        }
      >
        <SettingsPage />
      </BarePage>
    );
  }
  return (
    <>
      {phone && page !== 'pair' ? (
        <Shell phone={phone} />
      ) : (
        <BarePage
          title="Pair a phone"
          actions={
            phone ? (
              <Button onClick={cancelPairing}>Cancel</Button>
            ) : (
              <IconButton
                icon={IoSettingsOutline}
                label="Settings"
                onClick={() => navigate('settings')}
              />
            )
          }
        >
          <PageBoundary>
            <PairingPage />
          </PageBoundary>
        </BarePage>
      )}
      {phone && <FeatureSlot slot="Overlay" pairingId={phone.pairingId} />}
    </>
  );
}
