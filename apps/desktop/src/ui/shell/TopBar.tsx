import type { ComponentProps } from 'react';
import { IoSearch, IoSettingsOutline } from 'react-icons/io5';
import { formatPath, openDialog, type PhoneProps } from '../app';
import { formatShortcut, KeyHint } from '../components';
import { SlotBoundary } from './Boundary';
import { SEARCH_SHORTCUT, SETTINGS_SHORTCUT, TABS } from './registry';
import { openTab } from './tab-history';
import styles from './TopBar.module.css';

interface TopBarProps extends PhoneProps {
  currentPage: string;
}

function PageLink({
  page,
  pairingId,
  currentPage,
  ...props
}: TopBarProps & ComponentProps<'a'> & { page: string }) {
  return (
    <a
      href={formatPath(page)}
      aria-current={page === currentPage ? 'page' : undefined}
      draggable={false}
      onClick={(event) => {
        event.preventDefault();
        openTab(pairingId, page);
      }}
      {...props}
    />
  );
}

export function TopBar({ pairingId, currentPage }: TopBarProps) {
  return (
    <header className={styles.bar}>
      <nav aria-label="Tabs" className={styles.tabs}>
        {TABS.map(({ id, label, icon: Icon, shortcut, Badge }) => (
          <PageLink
            key={id}
            page={id}
            pairingId={pairingId}
            currentPage={currentPage}
            title={`${label} (${formatShortcut(shortcut)})`}
            className={styles.tab}
          >
            <Icon aria-hidden />
            {label}
            {Badge && (
              <span className={styles.badge}>
                <SlotBoundary key={pairingId}>
                  <Badge pairingId={pairingId} />
                </SlotBoundary>
              </span>
            )}
          </PageLink>
        ))}
      </nav>
      <button
        type="button"
        aria-label="Search"
        title={`Search (${formatShortcut(SEARCH_SHORTCUT)})`}
        className={styles.search}
        onClick={() => openDialog('search')}
      >
        <IoSearch aria-hidden />
        <span aria-hidden>
          Search
          <KeyHint keys={SEARCH_SHORTCUT} />
        </span>
      </button>
      <PageLink
        page="settings"
        pairingId={pairingId}
        currentPage={currentPage}
        aria-label="Settings"
        title={`Settings (${formatShortcut(SETTINGS_SHORTCUT)})`}
        className={styles.settings}
      >
        <IoSettingsOutline aria-hidden />
      </PageLink>
    </header>
  );
}
