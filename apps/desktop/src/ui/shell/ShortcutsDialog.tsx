import { closeDialog, type Command } from '../app';
import { Dialog, SectionLabel, ShortcutList } from '../components';
import { FEATURE_UIS } from '../features';
import { ACTION_COMMANDS, PAGE_COMMANDS, SEARCH_SHORTCUT } from './registry';
import styles from './ShortcutsDialog.module.css';

function listShortcuts(commands: Command[]) {
  return commands.flatMap(({ label, shortcut }) => (shortcut ? { label, keys: shortcut } : []));
}

export function ShortcutsDialog() {
  const groups = [
    {
      title: 'Go to',
      shortcuts: [{ label: 'Search', keys: SEARCH_SHORTCUT }, ...listShortcuts(PAGE_COMMANDS)],
    },
    { title: 'Actions', shortcuts: listShortcuts(ACTION_COMMANDS) },
    {
      title: 'While you work',
      shortcuts: FEATURE_UIS.flatMap((feature) => feature.shortcuts ?? []),
    },
  ].filter((group) => group.shortcuts.length > 0);

  return (
    <Dialog title="Keyboard shortcuts" width={760} onClose={closeDialog}>
      {/* Focusable, so that the arrow keys scroll the dialog. */}
      <div tabIndex={0} data-autofocus className={styles.groups}>
        {groups.map(({ title, shortcuts }) => (
          <section key={title}>
            <SectionLabel>{title}</SectionLabel>
            <ShortcutList
              rows={shortcuts.map(({ label, keys }) => [label, keys])}
              className={styles.shortcuts}
            />
          </section>
        ))}
      </div>
    </Dialog>
  );
}
