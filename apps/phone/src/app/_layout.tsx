import { Stack } from 'expo-router';
import { AppShell } from '../components/shell/AppShell';
import { usePeers } from '../hooks/use-computers';
import { usePalette } from '../theme';

export { RenderFailure as ErrorBoundary } from '../components/shell/FailureScreen';

export default function RootLayout() {
  const isPaired = usePeers().length > 0;
  const contentStyle = { backgroundColor: usePalette().page };
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false, contentStyle }}>
        <Stack.Protected guard={isPaired}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="setup" />
          <Stack.Screen name="connection-help" />
        </Stack.Protected>
        <Stack.Protected guard={!isPaired}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
