import { useRef } from 'react';
import { IoAdd } from 'react-icons/io5';
import type { PhoneSummary } from '../api';
import {
  navigate,
  openDialog,
  useOpenDialog,
  useRoute,
  useShortcut,
  type Command,
  type PhoneProps,
} from '../app';
import { Button, IconButton } from '../components';
import { SearchDialog } from '../search/SearchDialog';
import { SettingsPage } from '../settings/SettingsPage';
import { PageBoundary, SlotBoundary } from './Boundary';
import { Brand, PageTitle } from './Brand';
import { ConnectionHelpDialog } from './ConnectionHelpDialog';
import { PhoneCard } from './PhoneCard';
import {
  ACTION_COMMANDS,
  PAGE_COMMANDS,
  runAction,
  SEARCH_SHORTCUT,
  SIDEBAR_SECTIONS,
  TABS,
} from './registry';
import styles from './Shell.module.css';
import { ShortcutsDialog } from './ShortcutsDialog';
import { useTabHistory } from './tab-history';
import { TopBar } from './TopBar';

function CommandShortcut({ command, pairingId }: PhoneProps & { command: Command }) {
  useShortcut(command.shortcut ?? null, () => runAction(() => command.run({ pairingId })));
  return null;
}

export function Shell({ phone }: { phone: PhoneSummary }) {
  const { pairingId } = phone;
  const page = useRoute((route) => route.page);
  const dialog = useOpenDialog();
  const mainRef = useRef<HTMLElement>(null);
  const tab = page === 'settings' ? undefined : (TABS.find(({ id }) => id === page) ?? TABS[0]);
  useTabHistory(pairingId, tab);
  useShortcut(SEARCH_SHORTCUT, () => openDialog('search'));

  return (
    <div className={styles.shell}>
      <aside aria-label="Phone" className={styles.sidebar}>
        <Button variant="primary" className={styles.skip} onClick={() => mainRef.current?.focus()}>
          Skip to content
        </Button>
        <div className={styles.brand}>
          <Brand />
          <IconButton icon={IoAdd} label="Add phone" onClick={() => navigate('pair')} />
        </div>
        <div className={styles.sections}>
          <PhoneCard phone={phone} />
          {SIDEBAR_SECTIONS.map(({ id, Component }) => (
            <SlotBoundary key={`${id}-${pairingId}`}>
              <Component pairingId={pairingId} />
            </SlotBoundary>
          ))}
        </div>
      </aside>

      <div className={styles.content}>
        <TopBar pairingId={pairingId} currentPage={tab?.id ?? 'settings'} />
        <main ref={mainRef} tabIndex={-1} className={styles.framedPage}>
          <PageTitle title={tab?.label ?? 'Settings'} />
          <PageBoundary key={tab ? `${tab.id}-${pairingId}` : 'settings'}>
            {tab ? <tab.Component pairingId={pairingId} /> : <SettingsPage />}
          </PageBoundary>
        </main>
      </div>

      {dialog === 'search' && <SearchDialog phone={phone} />}
      {dialog === 'shortcuts' && <ShortcutsDialog />}
      {dialog === 'connectionHelp' && <ConnectionHelpDialog phone={phone} />}
      {[...PAGE_COMMANDS, ...ACTION_COMMANDS].map((command) => (
        <CommandShortcut key={command.label} command={command} pairingId={pairingId} />
      ))}
    </div>
  );
}
