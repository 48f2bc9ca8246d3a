import { useStore } from 'zustand';
import type { Connection } from '../../stand-ins/phone/network';
import { Section, Select, Toggle, type SectionProps } from './controls';

const CONNECTION_LABELS: Record<Connection, string> = {
  sameNetwork: 'The computer’s Wi-Fi',
  noInternet: 'Same Wi-Fi, no internet',
  clientIsolation: 'Same Wi-Fi, devices isolated',
  packetLoss: 'Same Wi-Fi, all traffic lost',
  otherNetwork: 'Another Wi-Fi',
  mobileData: 'Mobile data',
  none: 'No network',
};

export function NetworkSection({ phone: { network } }: SectionProps) {
  const { connection, isMetered } = useStore(network.store);
  return (
    <Section title="Network">
      <Select
        label="Connection"
        value={connection}
        options={CONNECTION_LABELS}
        onChange={network.setConnection}
      />
      <Toggle label="Wi-Fi is metered" value={isMetered} onChange={network.setMetered} />
    </Section>
  );
}
