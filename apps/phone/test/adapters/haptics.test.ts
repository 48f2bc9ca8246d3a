import { performAndroidHapticsAsync } from 'expo-haptics';
import { createHaptics } from '../../src/platform/android/haptics';
import { setApiLevel } from './api-level';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));

test.each([
  [29, 'confirmation', 'virtual-key'],
  [29, 'rejection', 'long-press'],
  [30, 'confirmation', 'confirm'],
  [30, 'rejection', 'reject'],
] as const)('on API level %i a %s plays %s', (apiLevel, meaning, expectedEffect) => {
  setApiLevel(apiLevel);

  createHaptics().play(meaning);

  expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(expectedEffect);
});
