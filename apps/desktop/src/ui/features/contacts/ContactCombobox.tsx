import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ComponentProps, type KeyboardEvent, useId, useState } from 'react';
import { queryClient, trpc } from '../../api';
import { showErrorToast } from '../../app';
import { TextField } from '../../components';
import styles from './ContactCombobox.module.css';
import { describeNumber, getPersonKey, type Person } from './people';
import { PersonAvatar } from './PersonAvatar';

const SUGGESTION_COUNT = 6;

interface ContactComboboxProps extends Omit<ComponentProps<'input'>, 'onSelect'> {
  pairingId: string;
  label: string;
  query: string;
  error?: string | null;
  onQueryChange(query: string): void;
  onSelect(person: Person): void;
  /** Called on Enter when `query` is neither a contact nor a complete number. */
  onUnmatched?(): void;
}

/** A field that completes contact names and accepts any complete number. */
export function ContactCombobox({
  pairingId,
  query,
  onQueryChange,
  onSelect,
  onUnmatched,
  onKeyDown,
  onBlur,
  ...fieldProps
}: ContactComboboxProps) {
  const listId = useId();
  const [activeIndex, setActiveIndex] = useState(0);
  // Dismissed until the first focus, since a keypad can change `query` from outside.
  const [isDismissed, setIsDismissed] = useState(true);
  const hasQuery = query.trim() !== '';
  const searchOptions = trpc.contacts.search.queryOptions({
    pairingId,
    query,
    limit: SUGGESTION_COUNT,
  });
  const { data: people = [] } = useQuery({
    ...searchOptions,
    enabled: hasQuery,
    placeholderData: keepPreviousData,
  });
  const isOpen = hasQuery && !isDismissed && people.length > 0;

  /** Searches again, because the visible suggestions can belong to an earlier query. */
  async function selectActivePerson() {
    const person = (await queryClient.fetchQuery(searchOptions))[activeIndex];
    if (person) onSelect(person);
    else onUnmatched?.();
  }

  function handleKeyDown(event: KeyboardEvent<HTMLInputElement>) {
    if (event.nativeEvent.isComposing) return;
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (step && isOpen) setActiveIndex((activeIndex + step + people.length) % people.length);
    else if (event.key === 'Escape' && isOpen) setIsDismissed(true);
    else if (event.key === 'Enter' && hasQuery) selectActivePerson().catch(showErrorToast);
    else return onKeyDown?.(event);
    event.preventDefault();
  }

  return (
    <div className={styles.combobox}>
      <TextField
        {...fieldProps}
        isLabelHidden
        role="combobox"
        aria-autocomplete="list"
        aria-expanded={isOpen}
        aria-controls={listId}
        aria-activedescendant={isOpen ? `${listId}-${activeIndex}` : undefined}
        value={query}
        onChange={(event) => {
          setActiveIndex(0);
          setIsDismissed(false);
          onQueryChange(event.target.value);
        }}
        onFocus={() => setIsDismissed(false)}
        onBlur={(event) => {
          setIsDismissed(true);
          onBlur?.(event);
        }}
        onKeyDown={handleKeyDown}
      />
      <ul
        id={listId}
        role="listbox"
        aria-label="Suggestions"
        hidden={!isOpen}
        className={styles.list}
      >
        {people.map((person, index) => (
          <li
            key={getPersonKey(person)}
            id={`${listId}-${index}`}
            role="option"
            aria-selected={index === activeIndex}
            className={styles.option}
            // Keeps the focus in the field.
            onMouseDown={(event) => event.preventDefault()}
            onMouseMove={() => setActiveIndex(index)}
            onClick={() => onSelect(person)}
          >
            <PersonAvatar pairingId={pairingId} person={person} size={34} />
            <span className={styles.text}>
              <bdi className="truncate">{person.displayName}</bdi>
              <small className="truncate">
                {person.isContact ? describeNumber(person) : 'Not in your contacts'}
              </small>
            </span>
          </li>
        ))}
      </ul>
    </div>
  );
}
