import { useStore } from 'zustand';
import { PEOPLE } from '../../sample-data/contacts';
import { drawLandscape } from '../../sample-data/drawings';
import { type CarrierBehavior, PERSONAL_SIM, WORK_SIM } from '../../stand-ins/phone/sms/sms-radio';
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

const BEHAVIOR_LABELS: Record<CarrierBehavior, string> = {
  sent: 'Accepts texts',
  no_service: 'Loses service while sending',
  text_blocked: 'Is blocked by the phone',
  mobile_data_needed: 'Needs mobile data',
  carrier_error: 'Reports an error',
  lastSegmentFails: 'Drops the last segment',
  noAnswer: 'Never answers',
};

export function MessagesSection({ phone: { smsStore, smsRadio } }: SectionProps) {
  const { sims, hasService, behavior, transmissions } = useStore(smsRadio.store);
  const lastTransmission = transmissions.at(-1);

  function receivePicture() {
    smsStore.receiveText({
      from: PEOPLE.priya.number,
      body: 'Good morning!',
      pictures: [() => drawLandscape('morning')],
    });
  }

  function receiveCode() {
    const code = 100_000 + Math.floor(Math.random() * 900_000);
    smsStore.receiveText({ from: 'MyBank', body: `Your MyBank verification code is ${code}.` });
  }

  return (
    <Section title="Texts">
      <TextForm
        fields={{
          from: { label: 'From', initialValue: PEOPLE.maya.number },
          body: { label: 'Text', initialValue: 'Just left, see you soon' },
        }}
        submitLabel="Receive a text"
        onSubmit={({ from, body }) => smsStore.receiveText({ from, body })}
      />
      <Row>
        <Button label="Receive a picture" onClick={receivePicture} />
        <Button label="Receive a code" onClick={receiveCode} />
        <Button label="Read all on the phone" onClick={smsStore.markAllRead} />
      </Row>
      <Toggle label="Mobile service" value={hasService} onChange={smsRadio.setService} />
      <Toggle
        label="Second SIM"
        value={sims.length > 1}
        onChange={(isOn) => smsRadio.setSims(isOn ? [PERSONAL_SIM, WORK_SIM] : [PERSONAL_SIM])}
      />
      <Select
        label="Carrier"
        value={behavior}
        options={BEHAVIOR_LABELS}
        onChange={smsRadio.setBehavior}
      />
      {lastTransmission && (
        <Note>
          Last {lastTransmission.kind.toUpperCase()}, to {lastTransmission.to.join(', ')}:{' '}
          {lastTransmission.body}
        </Note>
      )}
    </Section>
  );
}
