import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useIsSheetOpen } from '../../stores/open-sheets';
import { ROOT_OVERLAYS } from '../extensions';
import { ToastHost } from '../ui/ToastHost';

/** Stacks the screens, then the sheets, then the toasts. */
export function AppShell({ children }: { children: ReactNode }) {
  const isSheetOpen = useIsSheetOpen();
  return (
    <GestureHandlerRootView style={styles.root}>
      <PortalProvider>
        <View aria-hidden={isSheetOpen} collapsable={false} style={styles.screens}>
          {children}
        </View>
        {ROOT_OVERLAYS.map((Overlay, index) => (
          <Overlay key={index} />
        ))}
      </PortalProvider>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  screens: { flex: 1 },
});
