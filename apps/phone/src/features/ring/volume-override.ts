import { LinkError } from '@nearside/protocol';
import { z } from 'zod';
import type { FeatureContext } from '../../runtime/context';

const savedVolumeSchema = z.object({ level: z.int().nullable().default(null) });

export type VolumeOverride = Awaited<ReturnType<typeof loadVolumeOverride>>;

/** The user's alarm volume is stored while it is overridden, so it survives the process. */
export async function loadVolumeOverride(context: FeatureContext) {
  const { ringer } = context.services;
  const savedVolume = await context.loadValue('ring.savedVolume', savedVolumeSchema);
  const getSavedLevel = () => savedVolume.store.getState().level;

  return {
    isActive: () => getSavedLevel() !== null,
    async maximizeVolume() {
      const { level, maxLevel, isMuted } = await ringer.getVolume();
      if (isMuted) throw new LinkError('alarms_muted', 'the alarm stream is muted');
      await savedVolume.update((saved) => ({ level: saved.level ?? level }));
      await ringer.setVolume(maxLevel);
    },
    async restoreVolume() {
      const level = getSavedLevel();
      // Android ignores `setVolume` while the stream is muted, so the level stays saved.
      if (level === null || (await ringer.getVolume()).isMuted) return;
      await ringer.setVolume(level);
      await savedVolume.update(() => ({ level: null }));
    },
  };
}
