import { IoVolumeMedium, IoVolumeMute } from 'react-icons/io5';
import { api } from '../../api';
import type { PhoneProps } from '../../app';
import styles from './MediaCard.module.css';
import { Slider } from './Slider';
import { useRemoteValue } from './use-remote-value';

interface VolumeControlProps extends PhoneProps {
  sessionId: string;
  level: number;
  maxLevel: number;
}

export function VolumeControl({ pairingId, sessionId, level, maxLevel }: VolumeControlProps) {
  const [shownLevel, setLevel] = useRemoteValue(level, (value) =>
    api.media.setVolume.mutate({ pairingId, sessionId, level: value }),
  );
  const Icon = shownLevel === 0 ? IoVolumeMute : IoVolumeMedium;
  return (
    <div className={styles.volume}>
      <Icon aria-hidden />
      <Slider
        label="Volume"
        valueText={`${Math.round((100 * shownLevel) / maxLevel)}%`}
        value={shownLevel}
        max={maxLevel}
        step={1}
        onChange={setLevel}
      />
    </div>
  );
}
