import { SettingsScreen } from '../components/settings/SettingsScreen';

/** Welcome has no tab bar, and the relay choice and Delete my data also matter without a pairing. */
export default function UnpairedSettingsRoute() {
  return <SettingsScreen hasBackButton />;
}
