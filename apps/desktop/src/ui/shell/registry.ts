import {
  IoAddOutline,
  IoHelpCircleOutline,
  IoKeypadOutline,
  IoPowerOutline,
  IoRefreshOutline,
  IoSettingsOutline,
} from 'react-icons/io5';
import { api } from '../api';
import { navigate, openDialog, showErrorToast, type Command, type PhoneProps } from '../app';
import { FEATURE_UIS } from '../features';
import { confirmQuit } from '../settings/actions';
import { openTab } from './tab-history';

const compareOrder = (first: { order: number }, second: { order: number }) =>
  first.order - second.order;

export const SEARCH_SHORTCUT = '$mod+KeyK';
export const SETTINGS_SHORTCUT = '$mod+Comma';

export const TABS = FEATURE_UIS.flatMap((feature) => feature.tab ?? [])
  .sort(compareOrder)
  .map((tab, index) => ({ ...tab, shortcut: `$mod+Digit${index + 1}` }));

export const SIDEBAR_SECTIONS = FEATURE_UIS.flatMap(({ id, sidebarSection }) =>
  sidebarSection ? { id, ...sidebarSection } : [],
).sort(compareOrder);

export const WINDOWS = FEATURE_UIS.flatMap((feature) => feature.windows ?? []);

export const SEARCH_SOURCES = FEATURE_UIS.flatMap((feature) => feature.searchSources ?? []);

export const PAGE_COMMANDS: Command[] = [
  ...TABS.map(({ id, label, icon, shortcut }) => ({
    label,
    icon,
    shortcut,
    run: ({ pairingId }: PhoneProps) => openTab(pairingId, id),
  })),
  {
    label: 'Settings',
    icon: IoSettingsOutline,
    shortcut: SETTINGS_SHORTCUT,
    run: () => navigate('settings'),
  },
];

export const ACTION_COMMANDS: Command[] = [
  ...FEATURE_UIS.flatMap((feature) => feature.commands ?? []),
  { label: 'Reconnect', icon: IoRefreshOutline, run: () => api.phones.reconnect.mutate() },
  {
    label: 'Why can’t I connect?',
    icon: IoHelpCircleOutline,
    run: () => openDialog('connectionHelp'),
  },
  { label: 'Add phone', icon: IoAddOutline, run: () => navigate('pair') },
  {
    label: 'Keyboard shortcuts',
    icon: IoKeypadOutline,
    shortcut: '$mod+Slash',
    run: () => openDialog('shortcuts'),
  },
  { label: 'Quit Nearside', icon: IoPowerOutline, run: confirmQuit },
];

/** Runs a command or a search result, and shows its failure. */
export function runAction(action: () => unknown) {
  new Promise((resolve) => resolve(action())).catch(showErrorToast);
}
