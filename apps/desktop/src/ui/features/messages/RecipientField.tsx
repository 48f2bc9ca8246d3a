import { getErrorText } from '@nearside/protocol';
import { MAX_RECIPIENT_COUNT } from '@nearside/protocol/features/messages';
import { type KeyboardEvent, useState } from 'react';
import { IoClose } from 'react-icons/io5';
import { api } from '../../api';
import { showErrorToast } from '../../app';
import { ContactCombobox, describeNumber, type Person, PersonAvatar } from '../contacts';
import styles from './RecipientField.module.css';

interface RecipientFieldProps {
  pairingId: string;
  recipients: Person[];
  query: string;
  onQueryChange(query: string): void;
  onChange(recipients: Person[]): void;
  /** Called on Enter in the empty field. */
  onDone(): void;
}

const hasLetters = (text: string) => /\p{L}/u.test(text);

export function RecipientField({
  pairingId,
  recipients,
  query,
  onQueryChange,
  onChange,
  onDone,
}: RecipientFieldProps) {
  const [error, setError] = useState<string | null>(null);
  const listOthers = (person: Person) =>
    recipients.filter(({ address }) => address !== person.address);

  function changeQuery(text: string) {
    setError(null);
    onQueryChange(text);
  }

  function addRecipient(person: Person) {
    if (!person.isDialable) return setError(getErrorText('number_invalid'));
    if (listOthers(person).length >= MAX_RECIPIENT_COUNT)
      return setError(`A group can have up to ${MAX_RECIPIENT_COUNT} people`);
    onChange([...listOthers(person), person]);
    changeQuery('');
  }

  /** Leaving the field accepts a complete number, but never guesses a contact. */
  async function acceptTypedNumber() {
    if (query.trim() === '' || !document.hasFocus()) return;
    if (hasLetters(query)) return setError('Choose a contact from the list, or enter a number');
    const { participants } = await api.messages.identifyConversation.query({
      pairingId,
      to: [query],
    });
    participants.forEach(addRecipient);
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (query === '' && event.key === 'Backspace') onChange(recipients.slice(0, -1));
    if (event.key !== 'Enter' || recipients.length === 0) return;
    event.preventDefault();
    onDone();
  }

  return (
    <div className={styles.field}>
      <span aria-hidden className={styles.label}>
        To
      </span>
      {recipients.map((person) => (
        <button
          key={person.address}
          type="button"
          aria-label={`Remove ${person.displayName}`}
          title={describeNumber(person)}
          className={styles.chip}
          onClick={() => onChange(listOthers(person))}
        >
          <PersonAvatar pairingId={pairingId} person={person} size={26} />
          <bdi className="truncate">{person.displayName}</bdi>
          <IoClose aria-hidden />
        </button>
      ))}
      <ContactCombobox
        autoFocus
        pairingId={pairingId}
        label="To"
        placeholder={recipients.length > 0 ? 'Add another' : 'Name or number'}
        query={query}
        error={error}
        onQueryChange={changeQuery}
        onSelect={addRecipient}
        onUnmatched={() =>
          setError(hasLetters(query) ? 'No contact has that name' : getErrorText('number_invalid'))
        }
        onKeyDown={handleKeyDown}
        onBlur={() => acceptTypedNumber().catch(showErrorToast)}
      />
    </div>
  );
}
