import { useStore } from 'zustand';
import { PEOPLE } from '../../sample-data/contacts';
import type { BluetoothStatus } from '../../stand-ins/phone/calls/bluetooth';
import { isRinging } from '../../stand-ins/phone/calls/modem';
import {
  Button,
  Note,
  Row,
  Section,
  type SectionProps,
  Select,
  TextForm,
  Toggle,
} from './controls';

const BLUETOOTH_LABELS: Record<BluetoothStatus, string> = {
  connected: 'Connected',
  notConnected: 'Only paired',
  notPaired: 'Not paired',
  off: 'Off',
};

export function CallsSection({ phone: { modem, telephony, bluetooth } }: SectionProps) {
  const { calls, sentTones } = useStore(modem.store);
  const { hasService } = useStore(telephony.store);
  const { status } = useStore(bluetooth.store);
  const isIdle = calls.length === 0;
  const hasRingingCall = calls.some(isRinging);

  return (
    <Section title="Calls">
      {!hasRingingCall && (
        <TextForm
          fields={{
            number: { label: 'Caller (empty: withheld)', initialValue: PEOPLE.mom.number },
          }}
          submitLabel="Receive a call"
          onSubmit={({ number }) => modem.receiveCall(number.trim())}
        />
      )}
      {calls.map(({ id, number, state }) => (
        <Note key={id}>
          {number || 'Private number'}: {state}
        </Note>
      ))}
      <Row>
        <Button
          label="Answer on the phone"
          isDisabled={!hasRingingCall}
          onClick={modem.answerOnPhone}
        />
        <Button label="End on the phone" isDisabled={isIdle} onClick={modem.endOnPhone} />
        <Button
          label="Other side answers"
          isDisabled={!calls.some(({ state }) => state === 'alerting')}
          onClick={modem.answerRemotely}
        />
        <Button label="Other side hangs up" isDisabled={isIdle} onClick={modem.endRemotely} />
      </Row>
      <Select
        label="Bluetooth"
        value={status}
        options={BLUETOOTH_LABELS}
        onChange={bluetooth.setStatus}
      />
      <Toggle label="Voice service" value={hasService} onChange={telephony.setService} />
      {sentTones && <Note>Keypad tones: {sentTones}</Note>}
    </Section>
  );
}
