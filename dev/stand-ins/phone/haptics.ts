import type { HapticMeaning, Haptics } from '@nearside/phone/src/platform/haptics';

export function createHapticsStandIn(): Haptics & { played: HapticMeaning[] } {
  const played: HapticMeaning[] = [];
  return { played, play: (meaning) => void played.push(meaning) };
}
