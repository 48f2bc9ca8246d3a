import { SECOND_MS } from '@nearside/protocol';
import { shrinkRaster } from '../stand-ins/images/raster';
import type { SimulatedPhone } from '../stand-ins/phone';
import type { Playlist } from '../stand-ins/phone/media-sessions';
import { drawLandscape } from './drawings';

const ARTWORK_EDGE_PIXELS = 256;

const createArtwork = (name: 'sunset' | 'morning') => ({
  id: name,
  draw: () => shrinkRaster(drawLandscape(name), ARTWORK_EDGE_PIXELS),
});

export const SAMPLE_PLAYLIST: Playlist = {
  appPackage: 'org.example.music',
  appLabel: 'Tempo',
  tracks: [
    {
      title: 'Last Ferry Home',
      artist: 'The Paper Lanterns',
      durationMs: 224 * SECOND_MS,
      artwork: createArtwork('sunset'),
    },
    {
      title: 'Morning on the Ridge (Live at the Old Boathouse)',
      artist: 'Inés Calloway',
      durationMs: 311 * SECOND_MS,
      artwork: createArtwork('morning'),
    },
    { title: '夜明けの港', artist: '青空トリオ', durationMs: 187 * SECOND_MS },
  ],
};

export const SAMPLE_LIVE_STREAM: Playlist = {
  ...SAMPLE_PLAYLIST,
  tracks: [{ title: 'Harbour Radio', artist: 'The evening show', durationMs: null }],
};

export function loadSampleMedia({ mediaSessions }: SimulatedPhone): void {
  mediaSessions.startPlayer(SAMPLE_PLAYLIST, 71 * SECOND_MS);
}
