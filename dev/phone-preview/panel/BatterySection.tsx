import { useStore } from 'zustand';
import { Section, Toggle, type SectionProps } from './controls';

export function BatterySection({ phone: { statusMonitor } }: SectionProps) {
  const { percent, isCharging } = useStore(statusMonitor.store);
  return (
    <Section title="Battery">
      <label className="field">
        Level: {percent}%
        <input
          type="range"
          min={0}
          max={100}
          value={percent}
          onChange={(event) => statusMonitor.setBattery({ percent: event.target.valueAsNumber })}
        />
      </label>
      <Toggle
        label="Charging"
        value={isCharging}
        onChange={(value) => statusMonitor.setBattery({ isCharging: value })}
      />
    </Section>
  );
}
