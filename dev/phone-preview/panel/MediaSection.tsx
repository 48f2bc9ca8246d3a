import { useStore } from 'zustand';
import { SAMPLE_LIVE_STREAM, SAMPLE_PLAYLIST } from '../../sample-data/media';
import { Button, Note, Row, Section, type SectionProps } from './controls';

export function MediaSection({ phone: { mediaSessions } }: SectionProps) {
  const { player, volumeLevel } = useStore(mediaSessions.store);
  const { startPlayer, closePlayer, pressButton } = mediaSessions;
  const title = player?.tracks[player.trackIndex]?.title ?? 'No player is open';

  return (
    <Section title="Media">
      <Note>
        {title}, volume {volumeLevel}
      </Note>
      <Row>
        <Button label="Start music" onClick={() => startPlayer(SAMPLE_PLAYLIST)} />
        <Button label="Start radio" onClick={() => startPlayer(SAMPLE_LIVE_STREAM)} />
        <Button
          label={player?.isPlaying ? 'Pause track' : 'Play track'}
          isDisabled={!player}
          onClick={() => pressButton(player?.isPlaying ? 'pause' : 'play')}
        />
        <Button label="Next track" isDisabled={!player} onClick={() => pressButton('next')} />
        <Button label="Close player" isDisabled={!player} onClick={closePlayer} />
      </Row>
    </Section>
  );
}
