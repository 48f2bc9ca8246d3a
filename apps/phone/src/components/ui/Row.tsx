import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_TEXT_MIN_WIDTH, SPACING, type ColorName, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an image. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const ROW_ICON_SIZE = 38;

export function getRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

/** The layout that every kind of row shares. */
export function RowContent({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  tone,
  leading,
  trailing,
}: RowContentProps) {
  return (
    <View style={styles.row}>
      {leading ?? (icon && <IconTile name={icon} tone={tone} size={ROW_ICON_SIZE} />)}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="strong">{title}</AppText>
          {subtitle && (
            <AppText variant="caption" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
    </View>
  );
}

interface RowProps extends RowContentProps {
  /** Makes the row a button that ends in a chevron, unless `trailing` is given. */
  onPress?(): void;
}

export function Row({ onPress, ...content }: RowProps) {
  if (!onPress) return <RowContent {...content} />;
  return (
    <Touchable feedback="tint" aria-label={getRowLabel(content)} onPress={() => onPress()}>
      <RowContent
        trailing={<Icon name="chevron-forward" size={18} color="textTertiary" />}
        {...content}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
  },
  // With large text, a wide trailing control moves below the texts.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: ROW_TEXT_MIN_WIDTH, gap: 1 },
});
