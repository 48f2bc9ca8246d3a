import { type Battery, type DeviceStatus, isBatteryLow } from '@nearside/protocol/features/status';
import type { IconType } from 'react-icons';
import {
  IoBatteryDead,
  IoBatteryFull,
  IoBatteryHalf,
  IoCellular,
  IoFlash,
  IoGitNetworkOutline,
  IoGlobeOutline,
  IoMoon,
  IoWifi,
} from 'react-icons/io5';
import { trpc, useSubscription } from '../../api';
import type { PhoneProps } from '../../app';
import { Pill, type Tone } from '../../components';

const FULL_ICON_PERCENT = 75;

/** `none` has no entry: a connected phone reports it for a Wi-Fi network without internet. */
const NETWORK_STYLES: Partial<
  Record<DeviceStatus['networkType'], { icon: IconType; label: string }>
> = {
  wifi: { icon: IoWifi, label: 'Wi-Fi' },
  cellular: { icon: IoCellular, label: 'Mobile data' },
  ethernet: { icon: IoGitNetworkOutline, label: 'Ethernet' },
  other: { icon: IoGlobeOutline, label: 'Other network' },
};

function getBatteryStyle(battery: Battery): { icon: IconType; tone: Tone; label: string } {
  if (battery.isCharging) return { icon: IoFlash, tone: 'success', label: 'Battery charging' };
  if (isBatteryLow(battery)) return { icon: IoBatteryDead, tone: 'error', label: 'Battery low' };
  const icon = battery.percent >= FULL_ICON_PERCENT ? IoBatteryFull : IoBatteryHalf;
  return { icon, tone: 'neutral', label: 'Battery' };
}

function BatteryPill({ battery }: { battery: Battery }) {
  const { icon, tone, label } = getBatteryStyle(battery);
  return (
    <Pill icon={icon} tone={tone}>
      <span title={label}>
        <span className="visually-hidden">{label} </span>
        {battery.percent}%
      </span>
    </Pill>
  );
}

export function StatusPills({ pairingId }: PhoneProps) {
  const { data } = useSubscription(trpc.status.observe.subscriptionOptions({ pairingId }));
  if (!data?.status) return null;

  const { battery, networkType, isDoNotDisturbOn } = data.status;
  const network = NETWORK_STYLES[networkType];
  return (
    <>
      {battery && <BatteryPill battery={battery} />}
      {network && <Pill icon={network.icon}>{network.label}</Pill>}
      {isDoNotDisturbOn && (
        <Pill icon={IoMoon} tone="info">
          Do Not Disturb
        </Pill>
      )}
    </>
  );
}
