import { CONNECTION_TEXTS, formatDate, formatRelativeTime } from '@nearside/design';
import { deviceNameSchema, MAX_DEVICE_NAME_LENGTH } from '@nearside/protocol';
import { useState } from 'react';
import { IoAddOutline, IoPhonePortraitOutline } from 'react-icons/io5';
import { api, type PhoneSummary } from '../api';
import { getConnectionStatus, navigate, useNow, usePhones } from '../app';
import { Button, SettingsGroup, SettingsRow } from '../components';
import { confirmUnpair } from './actions';
import { EditDialog } from './EditDialog';

function validateName(name: string): string | null {
  return deviceNameSchema.safeParse(name).success
    ? null
    : `Enter a name of 1 to ${MAX_DEVICE_NAME_LENGTH} characters`;
}

function describePhone(phone: PhoneSummary, now: number): string {
  const status = getConnectionStatus(phone);
  const statusText =
    status === 'offline' && phone.lastSeenAt !== null
      ? `Last seen ${formatRelativeTime(phone.lastSeenAt, now)}`
      : CONNECTION_TEXTS[status];
  return `${statusText} · Paired ${formatDate(phone.createdAt, now)}`;
}

export function PhonesGroup() {
  const phones = usePhones();
  const now = useNow();
  const [renamedPhone, setRenamedPhone] = useState<PhoneSummary | null>(null);

  return (
    <>
      <SettingsGroup title="Paired phones">
        {phones.map((phone) => (
          <SettingsRow
            key={phone.pairingId}
            icon={IoPhonePortraitOutline}
            title={phone.name}
            description={describePhone(phone, now)}
          >
            <Button
              size="small"
              aria-label={`Rename ${phone.name}`}
              onClick={() => setRenamedPhone(phone)}
            >
              Rename
            </Button>
            <Button
              size="small"
              variant="danger"
              aria-label={`Unpair ${phone.name}`}
              onClick={() => confirmUnpair(phone)}
            >
              Unpair
            </Button>
          </SettingsRow>
        ))}
        <SettingsRow
          icon={IoAddOutline}
          title={phones.length > 0 ? 'Another phone' : 'No phone yet'}
          description="Pair it by scanning a code"
        >
          <Button size="small" onClick={() => navigate('pair')}>
            Add phone
          </Button>
        </SettingsRow>
      </SettingsGroup>
      {renamedPhone && (
        <EditDialog
          title="Rename phone"
          label="Name"
          hint="The name changes only on this computer."
          initialValue={renamedPhone.name}
          validateValue={validateName}
          saveValue={(name) =>
            api.phones.rename.mutate({ pairingId: renamedPhone.pairingId, name })
          }
          onClose={() => setRenamedPhone(null)}
        />
      )}
    </>
  );
}
