import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconTile, type IconName } from './Icon';

interface EmptyStateProps {
  /** An icon's name, or a drawing. */
  icon: IconName | ReactElement;
  title: string;
  message: string;
  tone?: Tone;
  /** At most one action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {typeof icon === 'string' ? <IconTile name={icon} tone={tone} size={72} /> : icon}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  texts: { maxWidth: 300, gap: SPACING.sm },
});
