import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { IoCall, IoPhonePortraitOutline } from 'react-icons/io5';
import { getApiErrorText } from '../../api';
import { type PhoneProps, useRoute } from '../../app';
import { Button } from '../../components';
import { ContactCombobox, type Person } from '../contacts';
import { AudioStatus } from './AudioStatus';
import { placeCall } from './call-actions';
import styles from './CallPane.module.css';
import { Keypad } from './Keypad';
import type { Line } from './use-line';

export function Dialer({ pairingId, line }: PhoneProps & { line: Line }) {
  const [text, setText] = useState('');
  const [person, setPerson] = useState<Person | null>(null);
  const fieldRef = useRef<HTMLInputElement>(null);
  const callButtonRef = useRef<HTMLButtonElement>(null);
  const params = useRoute((route) => route.params);
  const { mutate, reset, isPending, variables, error } = useMutation({
    mutationFn: (audio: 'computer' | 'phone') => placeCall(pairingId, text, audio),
  });

  useEffect(() => {
    if (params.dial) fieldRef.current?.focus();
  }, [params]);

  function changeText(nextText: string, nextPerson: Person | null = null) {
    setText(nextText);
    setPerson(nextPerson);
    if (error) reset();
  }

  /** A suggestion only fills the field, so that no call starts from a stray Enter. */
  function selectPerson(selected: Person) {
    changeText(selected.formattedAddress, selected);
    callButtonRef.current?.focus();
  }

  function startCall(audio: 'computer' | 'phone') {
    if (text.trim() === '') fieldRef.current?.focus();
    else if (!isPending) mutate(audio);
  }

  return (
    <section aria-label="Dialer" className={styles.pane}>
      <AudioStatus pairingId={pairingId} line={line} />
      <div className={styles.column}>
        <p className={styles.contactName}>
          {person?.isContact && <bdi className="truncate">{person.displayName}</bdi>}
        </p>
        <div className={styles.numberField}>
          <ContactCombobox
            ref={fieldRef}
            pairingId={pairingId}
            label="Name or number"
            placeholder="Name or number"
            query={text}
            error={error && getApiErrorText(error)}
            onQueryChange={changeText}
            onSelect={selectPerson}
            onUnmatched={() => startCall('computer')}
          />
        </div>
        <Keypad
          onPress={(key) => changeText(text + key)}
          onDelete={() => changeText(Array.from(text).slice(0, -1).join(''))}
        />
        <Button
          ref={callButtonRef}
          variant="success"
          size="large"
          icon={IoCall}
          isLoading={isPending && variables === 'computer'}
          onClick={() => startCall('computer')}
        >
          Call
        </Button>
        {line.unavailableReason && (
          <Button
            icon={IoPhonePortraitOutline}
            isLoading={isPending && variables === 'phone'}
            onClick={() => startCall('phone')}
          >
            Call using the phone’s audio
          </Button>
        )}
      </div>
    </section>
  );
}
