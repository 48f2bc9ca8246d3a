import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView } from 'react-native';
import { defineStyles } from '../../theme';
import { Button, EmptyState } from '../ui';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState icon="warning-outline" tone="error" title={title} message={message}>
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

export function StartupFailure() {
  return (
    <FailureScreen
      title="Nearside could not start"
      message="Check that this phone has free storage, then try again. If it keeps happening, clear Nearside’s storage in Android’s App info and pair again."
      onRetry={() => void reloadAppAsync()}
    />
  );
}

export function RenderFailure({ retry }: ErrorBoundaryProps) {
  return (
    <FailureScreen
      title="Something went wrong"
      message="This screen could not be shown. The link to your computer keeps running."
      onRetry={() => void retry()}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  page: { backgroundColor: palette.page },
  // Rendered outside the safe-area provider, so the padding is fixed.
  content: { flexGrow: 1, paddingVertical: 48 },
}));
