import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import type { HapticMeaning, Haptics } from '../haptics';
import { ANDROID_11, isAtLeast } from './api-level';

/** Uses view feedback, which follows the user's touch feedback setting. */
export function createHaptics(): Haptics {
  // expo-haptics rejects an effect that the Android version lacks.
  const hasResultEffects = isAtLeast(ANDROID_11);
  const effects: Record<HapticMeaning, AndroidHaptics> = {
    toggle: AndroidHaptics.Virtual_Key,
    selection: AndroidHaptics.Clock_Tick,
    threshold: AndroidHaptics.Context_Click,
    confirmation: hasResultEffects ? AndroidHaptics.Confirm : AndroidHaptics.Virtual_Key,
    rejection: hasResultEffects ? AndroidHaptics.Reject : AndroidHaptics.Long_Press,
  };
  return { play: (meaning) => void performAndroidHapticsAsync(effects[meaning]) };
}
