import { CONNECTION_TEXTS } from '@nearside/design';
import type { Peer } from '@nearside/link';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useComputerName, useConnectionStatus, usePeers } from '../../hooks/use-computers';
import { useServices } from '../../hooks/use-runtime';
import { selectComputer } from '../../stores/selection';
import { defineStyles, RADII, SPACING, TONE_COLORS, TOUCH_TARGET_SIZE } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';
import { CONNECTION_STYLES } from './ConnectionBadge';

const PREVIOUS_CHIP_VISIBLE_WIDTH = 64;

/** Shown only when several computers are paired. It scrolls the selected one into view. */
export function ComputerSelector({ selectedPeer }: { selectedPeer: Peer }) {
  const styles = useStyles();
  const peers = usePeers();
  const scroller = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[selectedPeer.pairingId] ?? 0;

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, selectedOffset - PREVIOUS_CHIP_VISIBLE_WIDTH) });
  }, [selectedOffset]);

  if (peers.length < 2) return null;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label="Computer"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {peers.map((peer) => (
        <View
          key={peer.pairingId}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [peer.pairingId]: layout.x }))
          }
        >
          <ComputerChip peer={peer} isSelected={peer === selectedPeer} />
        </View>
      ))}
    </ScrollView>
  );
}

function ComputerChip({ peer, isSelected }: { peer: Peer; isSelected: boolean }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const name = useComputerName(peer);
  const status = useConnectionStatus(peer);
  const { icon, tone } = CONNECTION_STYLES[status];

  function select() {
    haptics.play('selection');
    selectComputer(peer.pairingId);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${CONNECTION_TEXTS[status]}`}
      onPress={select}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Icon name={icon} size={16} color={TONE_COLORS[tone].foreground} />
        <AppText
          variant="label"
          color={isSelected ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  selectedChip: { borderColor: palette.accent, backgroundColor: palette.accentSoft },
  name: { maxWidth: 210, fontSize: 14, lineHeight: 20 },
}));
