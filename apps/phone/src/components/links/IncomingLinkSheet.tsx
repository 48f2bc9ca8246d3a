import { getUrlHost } from '@nearside/protocol/features/links';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';
import { SPACING } from '../../theme';
import { AppText, Card, Sheet } from '../ui';

/** Asks about the newest received link. A dismissed link stays in Activity. */
export function IncomingLinkSheet() {
  const { pendingLinks, openLink, dismissLink } = useRuntime().features.links;
  const link = useStore(pendingLinks, ({ links }) => links[0]);
  const open = useAction(openLink);
  if (!link) return null;

  const { id, url, senderName } = link;
  const dismiss = () => dismissLink(id);
  return (
    <Sheet
      key={id}
      icon="link-outline"
      title={`${senderName} sent a link`}
      message="You can also open it later from Activity."
      onClose={dismiss}
      actions={[
        { label: 'Not now', variant: 'secondary', onPress: dismiss },
        { label: 'Open', isLoading: open.isPending, onPress: () => open.run(id, url) },
      ]}
    >
      <Card isPadded>
        <View accessible style={styles.texts}>
          <AppText variant="strong">{getUrlHost(url)}</AppText>
          <AppText variant="mono" color="textSecondary" numberOfLines={3}>
            {url}
          </AppText>
        </View>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ texts: { gap: SPACING.xs } });
