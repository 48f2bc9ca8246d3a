import {
  mediaArtwork,
  type MediaCommand,
  type MediaSession,
} from '@nearside/protocol/features/media';
import { useMutation } from '@tanstack/react-query';
import { useSubscription } from '@trpc/tanstack-react-query';
import {
  IoMusicalNotes,
  IoPause,
  IoPlay,
  IoPlaySkipBack,
  IoPlaySkipForward,
} from 'react-icons/io5';
import { getContentUrl, trpc } from '../../api';
import { type PhoneProps, showErrorToast } from '../../app';
import { Avatar, IconButton } from '../../components';
import styles from './MediaCard.module.css';
import { PositionControl } from './PositionControl';
import { VolumeControl } from './VolumeControl';

function TransportControls({ pairingId, session }: PhoneProps & { session: MediaSession }) {
  const { mutate } = useMutation(
    trpc.media.sendCommand.mutationOptions({ onError: showErrorToast }),
  );
  const sendCommand = (command: MediaCommand) =>
    mutate({ pairingId, sessionId: session.id, command });
  return (
    <>
      <IconButton
        icon={IoPlaySkipBack}
        label="Previous track"
        size="small"
        disabled={!session.canSkipToPrevious}
        onClick={() => sendCommand('previous')}
      />
      <IconButton
        icon={session.isPlaying ? IoPause : IoPlay}
        label={session.isPlaying ? 'Pause' : 'Play'}
        variant="primary"
        size="small"
        className={styles.playPause}
        disabled={!session.canPlayPause}
        onClick={() => sendCommand(session.isPlaying ? 'pause' : 'play')}
      />
      <IconButton
        icon={IoPlaySkipForward}
        label="Next track"
        size="small"
        disabled={!session.canSkipToNext}
        onClick={() => sendCommand('next')}
      />
    </>
  );
}

/** Takes no space without a session; the notifications column explains a refusal of access. */
export function MediaCard({ pairingId }: PhoneProps) {
  const { data } = useSubscription(trpc.media.observe.subscriptionOptions({ pairingId }));
  if (!data?.session) return null;
  const { session, receivedAt } = data;
  const { artworkId, appLabel, volume } = session;
  const title = session.title || appLabel;
  const subtitle = [session.artist, session.title && appLabel].filter(Boolean).join(' · ');
  const artworkUrl = artworkId && getContentUrl(pairingId, mediaArtwork, { artworkId });

  return (
    <section aria-label="Now playing" className={styles.card}>
      <div className={styles.track}>
        <Avatar name={title} icon={IoMusicalNotes} imageUrl={artworkUrl} size={56} shape="square" />
        <div className={styles.details}>
          <h2 className="truncate" title={title}>
            <bdi>{title}</bdi>
          </h2>
          <p className="truncate" title={subtitle}>
            <bdi>{subtitle}</bdi>
          </p>
          <PositionControl pairingId={pairingId} session={session} receivedAt={receivedAt} />
        </div>
      </div>
      <div className={styles.controls}>
        <TransportControls pairingId={pairingId} session={session} />
        {volume && <VolumeControl pairingId={pairingId} sessionId={session.id} {...volume} />}
      </div>
    </section>
  );
}
