import { IoPlayOutline } from 'react-icons/io5';
import { api } from '../../api';
import type { FeatureUi, PhoneProps } from '../../app';
import { showToast } from '../../components';
import { MediaCard } from './MediaCard';

async function togglePlayback({ pairingId }: PhoneProps) {
  const session = await api.media.getSession.query({ pairingId });
  if (!session) return showToast('Nothing is playing on your phone', { tone: 'info' });
  const command = session.isPlaying ? 'pause' : 'play';
  await api.media.sendCommand.mutate({ pairingId, sessionId: session.id, command });
}

export const mediaUi: FeatureUi = {
  id: 'media',
  sidebarSection: { order: 10, Component: MediaCard },
  commands: [
    { label: 'Play or pause', icon: IoPlayOutline, shortcut: '$mod+KeyP', run: togglePlayback },
  ],
};
