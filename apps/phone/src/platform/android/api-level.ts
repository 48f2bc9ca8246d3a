import { Platform } from 'react-native';

export const ANDROID_11 = 30;
export const ANDROID_12 = 31;
export const ANDROID_13 = 33;
export const ANDROID_14 = 34;

export function isAtLeast(apiLevel: number): boolean {
  return Number(Platform.Version) >= apiLevel;
}
