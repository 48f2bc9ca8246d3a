import { PRODUCT_NAME } from '@nearside/design';
import {
  IoCallOutline,
  IoChatbubbleOutline,
  IoInformationCircleOutline,
  IoKeypadOutline,
  IoNotificationsOutline,
  IoPowerOutline,
} from 'react-icons/io5';
import { trpc, useQuery } from '../api';
import { openDialog, useSelectedPhone, useSettings } from '../app';
import { Button, SettingsGroup, SettingsRow, Switch } from '../components';
import { FeatureSlot } from '../shell/FeatureSlot';
import { confirmQuit, updateSettings } from './actions';
import { GeneralGroup } from './GeneralGroup';
import { PhonesGroup } from './PhonesGroup';
import styles from './SettingsPage.module.css';

const ALERT_SETTINGS = [
  {
    key: 'alertsForTexts',
    icon: IoChatbubbleOutline,
    title: 'New texts',
    description: 'Show an alert when a text arrives',
  },
  {
    key: 'alertsForCalls',
    icon: IoCallOutline,
    title: 'Incoming calls',
    description: 'Show an alert when your phone rings',
  },
  {
    key: 'alertsForNotifications',
    icon: IoNotificationsOutline,
    title: 'App notifications',
    description: 'Show an alert for each new notification',
  },
] as const;

function AboutRow() {
  const { data: info } = useQuery(trpc.app.getInfo.queryOptions());
  if (!info) return null;
  const routeText = info.isBackendConfigured
    ? 'It connects by local network or relay.'
    : 'This copy has no relay, so it connects by local network only.';
  return (
    <SettingsRow
      icon={IoInformationCircleOutline}
      title={`${PRODUCT_NAME} ${info.version}`}
      description={`Phones see this computer as ${info.deviceName}. ${routeText}`}
    />
  );
}

export function SettingsPage() {
  const settings = useSettings();
  const phone = useSelectedPhone();
  if (!settings) return null;

  return (
    <div className={styles.scroller}>
      <div className={styles.page}>
        <h2 className={styles.title}>Settings</h2>
        <PhonesGroup />
        <GeneralGroup settings={settings} />
        <SettingsGroup title="Alerts on this computer">
          {ALERT_SETTINGS.map(({ key, ...row }) => (
            <SettingsRow key={key} {...row}>
              <Switch
                label={row.title}
                isOn={settings[key]}
                onChange={(isOn) => updateSettings({ [key]: isOn })}
              />
            </SettingsRow>
          ))}
        </SettingsGroup>
        {phone && <FeatureSlot slot="SettingsSection" pairingId={phone.pairingId} />}
        <SettingsGroup title="About">
          <AboutRow />
          {phone && (
            <SettingsRow
              icon={IoKeypadOutline}
              title="Keyboard shortcuts"
              description="Every tab and main action has one"
            >
              <Button size="small" onClick={() => openDialog('shortcuts')}>
                Show shortcuts
              </Button>
            </SettingsRow>
          )}
          <SettingsRow
            icon={IoPowerOutline}
            title="Quit Nearside"
            description="Closing the window keeps your phone connected. Quitting does not"
          >
            <Button size="small" variant="danger" onClick={confirmQuit}>
              Quit
            </Button>
          </SettingsRow>
        </SettingsGroup>
      </div>
    </div>
  );
}
