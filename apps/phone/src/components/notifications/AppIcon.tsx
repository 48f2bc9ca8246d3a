import { logFailure } from '@nearside/link';
import { encodeBase64 } from '@nearside/protocol';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime, useServices } from '../../hooks/use-runtime';
import { RADII } from '../../theme';
import { IconTile, ROW_ICON_SIZE } from '../ui';

const ICON_EDGE_PIXELS = 3 * ROW_ICON_SIZE;

export function AppIcon({ packageName }: { packageName: string }) {
  const { apps } = useServices();
  const { log } = useRuntime();
  const [icon, setIcon] = useState<{ packageName: string; uri: string } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    apps.getIcon(packageName, ICON_EDGE_PIXELS).then(
      (content) => {
        if (!content || !isCurrent) return;
        setIcon({ packageName, uri: `data:${content.mime};base64,${encodeBase64(content.bytes)}` });
      },
      (error: unknown) => logFailure(log, 'apps.getIcon', error),
    );
    return () => {
      isCurrent = false;
    };
  }, [apps, log, packageName]);

  // The list recycles rows, so `icon` can still belong to the previous app.
  if (icon?.packageName !== packageName) {
    return <IconTile name="apps-outline" tone="neutral" size={ROW_ICON_SIZE} />;
  }
  return <Image source={{ uri: icon.uri }} alt="" cachePolicy="none" style={styles.icon} />;
}

const styles = StyleSheet.create({
  icon: { width: ROW_ICON_SIZE, height: ROW_ICON_SIZE, borderRadius: RADII.md },
});
