import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Removes the inset that the tab bar or rail already covers from the insets of `children`. */
export function TabScene({ isRail, children }: { isRail: boolean; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const sceneInsets = isRail ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
  return <SafeAreaInsetsContext value={sceneInsets}>{children}</SafeAreaInsetsContext>;
}
