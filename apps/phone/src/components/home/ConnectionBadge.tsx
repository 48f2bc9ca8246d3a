import { CONNECTION_TEXTS, type ConnectionStatus } from '@nearside/design';
import type { Tone } from '../../theme';
import { StatusPill, type IconName } from '../ui';

export const CONNECTION_STYLES: Record<ConnectionStatus, { icon: IconName; tone: Tone }> = {
  lan: { icon: 'wifi', tone: 'success' },
  relay: { icon: 'cloud', tone: 'accent' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  paused: { icon: 'pause', tone: 'warning' },
};

export function ConnectionBadge({ status }: { status: ConnectionStatus }) {
  return <StatusPill label={CONNECTION_TEXTS[status]} {...CONNECTION_STYLES[status]} />;
}
