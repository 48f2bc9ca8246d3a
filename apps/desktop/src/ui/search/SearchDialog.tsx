import { useEffect, useId, useState, type KeyboardEvent } from 'react';
import { flushSync } from 'react-dom';
import { IoSearch } from 'react-icons/io5';
import type { PhoneSummary } from '../api';
import { closeDialog } from '../app';
import { Avatar, EmptyState, KeyHint, Modal, Spinner } from '../components';
import { runAction } from '../shell/registry';
import styles from './SearchDialog.module.css';
import { useSearchGroups, type SearchOption } from './use-search-groups';

const MAX_QUERY_LENGTH = 100;
const INDEX_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

function selectOption(option: SearchOption) {
  // The modal closes first, so that the action can move the focus.
  flushSync(closeDialog);
  runAction(option.onSelect);
}

function OptionContent({ option }: { option: SearchOption }) {
  const { title, subtitle, icon: Icon, imageUrl, imageShape, shortcut } = option;
  return (
    <>
      {Icon && !imageUrl ? (
        <span className={styles.tile}>
          <Icon aria-hidden />
        </span>
      ) : (
        <Avatar name={title} imageUrl={imageUrl} icon={Icon} shape={imageShape} size={28} />
      )}
      <span className={styles.text}>
        <bdi>{title}</bdi> {subtitle && <bdi className={styles.subtitle}>{subtitle}</bdi>}
      </span>
      {shortcut && <KeyHint keys={shortcut} />}
    </>
  );
}

export function SearchDialog({ phone }: { phone: PhoneSummary }) {
  const listId = useId();
  const [text, setText] = useState('');
  const [activeIndex, setActiveIndex] = useState(0);
  const { groups, isSearching, failedSourceLabels } = useSearchGroups(phone, text.trim());
  const options = groups.flatMap((group) => group.options);
  const activeOption = options[activeIndex] ?? options[0];
  const getOptionId = (option: SearchOption) => `${listId}-${options.indexOf(option)}`;
  const activeOptionId = activeOption && getOptionId(activeOption);

  useEffect(() => {
    if (activeOptionId)
      document.getElementById(activeOptionId)?.scrollIntoView({ block: 'nearest' });
  }, [activeOptionId]);

  function handleKeyDown(event: KeyboardEvent) {
    if (!activeOption || event.nativeEvent.isComposing) return;
    const step = INDEX_STEPS[event.key];
    if (step) setActiveIndex((activeIndex + step + options.length) % options.length);
    else if (event.key === 'Enter') selectOption(activeOption);
    else return;
    event.preventDefault();
  }

  return (
    <Modal aria-label="Search" className={styles.dialog} onClose={closeDialog}>
      <div className={styles.field}>
        <IoSearch aria-hidden />
        <input
          data-autofocus
          role="combobox"
          dir="auto"
          aria-label="Search"
          aria-autocomplete="list"
          aria-expanded={options.length > 0}
          aria-controls={listId}
          aria-activedescendant={activeOptionId}
          placeholder="Search conversations, contacts, apps and actions"
          maxLength={MAX_QUERY_LENGTH}
          spellCheck={false}
          value={text}
          onChange={(event) => {
            setText(event.target.value);
            setActiveIndex(0);
          }}
          onKeyDown={handleKeyDown}
        />
        {isSearching && <Spinner label="Searching" />}
      </div>

      <div
        id={listId}
        role="listbox"
        aria-label="Results"
        tabIndex={-1}
        hidden={options.length === 0}
        className={styles.results}
      >
        {groups.map((group, groupIndex) => (
          <div key={groupIndex} role="group" aria-label={group.label}>
            <p aria-hidden className={styles.groupLabel}>
              {group.label}
            </p>
            {group.options.map((option) => (
              <div
                key={option.id}
                id={getOptionId(option)}
                role="option"
                aria-selected={option === activeOption}
                className={styles.option}
                onPointerMove={() => setActiveIndex(options.indexOf(option))}
                onClick={() => selectOption(option)}
              >
                <OptionContent option={option} />
              </div>
            ))}
          </div>
        ))}
      </div>
      {options.length === 0 && (
        <div role="status" className={styles.empty}>
          {!isSearching && (
            <EmptyState
              isCompact
              illustration="search"
              title={`Nothing found for “${text.trim()}”`}
              description="Try a name, a number or an app."
            />
          )}
        </div>
      )}

      <div className={styles.footer}>
        <span>
          <KeyHint keys="ArrowUp+ArrowDown" /> Move
        </span>
        <span>
          <KeyHint keys="Enter" /> Open
        </span>
        <span>
          <KeyHint keys="Escape" /> Close
        </span>
        <p role="status">
          {failedSourceLabels.length > 0 &&
            `Could not search ${failedSourceLabels.join(', ').toLowerCase()}`}
        </p>
      </div>
    </Modal>
  );
}
