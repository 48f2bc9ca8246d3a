import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { defineStyles, RADII, SPACING } from '../../theme';
import { AppText } from './AppText';

interface CardProps extends ViewProps {
  /** Rows bring their own padding; other content needs this. */
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

export function SectionLabel({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <AppText role="heading" variant="section" color="textTertiary" style={styles.label}>
      {children}
    </AppText>
  );
}

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A labelled card of rows. */
export function Section({ title, footnote, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.rows}>{children}</Card>
      {footnote && (
        <AppText variant="caption" color="textTertiary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  section: { gap: SPACING.sm },
  rows: { paddingVertical: SPACING.xs },
  label: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  footnote: { paddingHorizontal: SPACING.xs },
}));
