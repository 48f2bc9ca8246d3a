import { formatDate } from '@nearside/design';
import type { Peer } from '@nearside/link';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useComputerName, useConnectionStatus } from '../../hooks/use-computers';
import { useLastSeenText } from '../../hooks/use-last-seen-text';
import { useNow } from '../../hooks/use-now';
import { SPACING } from '../../theme';
import { ConnectionBadge } from '../home/ConnectionBadge';
import { ComputerIllustration } from '../illustrations/ComputerIllustration';
import {
  AppText,
  Card,
  getSwipeAccessibilityProps,
  IconButton,
  Row,
  Section,
  Sheet,
  SwipeRow,
  type SwipeAction,
} from '../ui';
import { RenameSheet } from './RenameSheet';
import { UnpairSheet } from './UnpairSheet';

const ILLUSTRATION_WIDTH = 84;

export function DeviceRow({ peer }: { peer: Peer }) {
  const name = useComputerName(peer);
  const status = useConnectionStatus(peer);
  const lastSeenText = useLastSeenText(peer);
  const createdAt = useStore(peer.store, (state) => state.createdAt);
  const now = useNow();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'unpair' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const rename: SwipeAction = {
    label: 'Rename',
    icon: 'pencil',
    color: 'accent',
    onTrigger: () => setOpenSheet('rename'),
  };
  const unpair: SwipeAction = {
    label: 'Unpair',
    icon: 'unlink',
    color: 'error',
    onTrigger: () => setOpenSheet('unpair'),
  };

  return (
    <>
      <SwipeRow leftAction={rename} rightAction={unpair}>
        <Card isPadded>
          <View accessible {...getSwipeAccessibilityProps([rename, unpair])} style={styles.summary}>
            <View style={styles.illustration}>
              <ComputerIllustration
                maxWidth={ILLUSTRATION_WIDTH}
                isLit={status === 'lan' || status === 'relay'}
              />
            </View>
            <View style={styles.texts}>
              <AppText variant="heading" style={styles.name}>
                {name}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {lastSeenText}
              </AppText>
              <AppText variant="caption" color="textTertiary">
                Paired {formatDate(createdAt, now)}
              </AppText>
            </View>
          </View>
          <View style={styles.footer}>
            <View style={styles.badge}>
              <ConnectionBadge status={status} />
            </View>
            <IconButton
              icon="ellipsis-horizontal"
              label={`Options for ${name}`}
              onPress={() => setOpenSheet('menu')}
            />
          </View>
        </Card>
      </SwipeRow>
      {openSheet === 'menu' && (
        <Sheet title={name} onClose={closeSheet}>
          <Section>
            <Row icon={rename.icon} title={rename.label} onPress={rename.onTrigger} />
            <Row icon={unpair.icon} tone="error" title={unpair.label} onPress={unpair.onTrigger} />
          </Section>
        </Sheet>
      )}
      {openSheet === 'rename' && <RenameSheet peer={peer} onClose={closeSheet} />}
      {openSheet === 'unpair' && <UnpairSheet peer={peer} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  illustration: { width: ILLUSTRATION_WIDTH },
  texts: { flex: 1 },
  name: { fontSize: 17, lineHeight: 24 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.xs,
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  badge: { flex: 1, alignItems: 'flex-start' },
});
