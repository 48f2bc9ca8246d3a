import { useState } from 'react';
import {
  IoColorPaletteOutline,
  IoDesktopOutline,
  IoFolderOpenOutline,
  IoLogInOutline,
  IoMoonOutline,
  IoSunnyOutline,
} from 'react-icons/io5';
import { api, trpc, useMutation, useQuery, type Settings } from '../api';
import { showErrorToast } from '../app';
import { Button, SegmentedControl, SettingsGroup, SettingsRow, Switch } from '../components';
import { updateSettings } from './actions';
import { EditDialog } from './EditDialog';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: IoDesktopOutline },
  { value: 'light', label: 'Light', icon: IoSunnyOutline },
  { value: 'dark', label: 'Dark', icon: IoMoonOutline },
] as const;

function StartAtLoginRow() {
  const {
    data: isEnabled,
    isPending,
    refetch,
  } = useQuery(trpc.settings.getStartAtLogin.queryOptions());
  const change = useMutation(
    trpc.settings.setStartAtLogin.mutationOptions({
      onSettled: () => refetch(),
      onError: showErrorToast,
    }),
  );
  return (
    <SettingsRow
      icon={IoLogInOutline}
      title="Start at login"
      description="Connect to your phone as soon as you sign in"
    >
      <Switch
        label="Start at login"
        isOn={isEnabled ?? false}
        disabled={isPending}
        onChange={(isOn) => change.mutate({ isEnabled: isOn })}
      />
    </SettingsRow>
  );
}

export function GeneralGroup({ settings }: { settings: Settings }) {
  const [isEditingDirectory, setIsEditingDirectory] = useState(false);
  return (
    <>
      <SettingsGroup title="General">
        <SettingsRow
          icon={IoColorPaletteOutline}
          title="Theme"
          description="How Nearside looks here"
        >
          <SegmentedControl
            label="Theme"
            value={settings.theme}
            options={THEME_OPTIONS}
            onChange={(theme) => updateSettings({ theme })}
          />
        </SettingsRow>
        <SettingsRow
          icon={IoFolderOpenOutline}
          title="Download folder"
          description={settings.downloadDirectory}
        >
          <Button
            size="small"
            aria-label="Open download folder"
            onClick={() => api.settings.openDownloadDirectory.mutate().catch(showErrorToast)}
          >
            Open
          </Button>
          <Button
            size="small"
            aria-label="Change download folder"
            onClick={() => setIsEditingDirectory(true)}
          >
            Change
          </Button>
        </SettingsRow>
        <StartAtLoginRow />
      </SettingsGroup>
      {isEditingDirectory && (
        <EditDialog
          title="Download folder"
          label="Full path of the folder"
          hint="Nearside creates the folder if it does not exist."
          initialValue={settings.downloadDirectory}
          validateValue={(path) => (path ? null : 'Enter the path of a folder')}
          saveValue={(downloadDirectory) => api.settings.update.mutate({ downloadDirectory })}
          onClose={() => setIsEditingDirectory(false)}
        />
      )}
    </>
  );
}
