import { useStore } from 'zustand';
import { SUPPORTED_MODEL, UNSUPPORTED_MODEL } from '../../stand-ins/phone/device';
import { Button, Row, Section, Select, Toggle, type SectionProps } from './controls';

const MODEL_LABELS: Record<string, string> = {
  [SUPPORTED_MODEL]: SUPPORTED_MODEL,
  [UNSUPPORTED_MODEL]: `${UNSUPPORTED_MODEL} (unsupported)`,
};

export function DeviceSection({ phone: { lifecycle, device }, reset }: SectionProps) {
  const { isAppOpen, isScreenOn } = useStore(lifecycle.store);
  const { model } = useStore(device.store);
  const restartApp = () => location.replace('/');

  function changeModel(nextModel: string) {
    device.setModel(nextModel);
    restartApp();
  }

  return (
    <Section title="Device">
      <Toggle
        label="Nearside is in the foreground"
        value={isAppOpen}
        onChange={lifecycle.setAppOpen}
      />
      <Toggle
        label="The screen is on and unlocked"
        value={isScreenOn}
        onChange={lifecycle.setScreenOn}
      />
      <Select label="Model" value={model} options={MODEL_LABELS} onChange={changeModel} />
      <Row>
        <Button label="Restart the app" onClick={restartApp} />
        <Button label="Reset the phone" onClick={reset} />
      </Row>
    </Section>
  );
}
