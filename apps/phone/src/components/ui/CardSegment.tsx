import { View, type ViewProps } from 'react-native';
import { defineStyles, RADII } from '../../theme';

interface CardSegmentProps extends Omit<ViewProps, 'style'> {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive segments look like one `Card`. */
export function CardSegment({ isFirst, isLast, ...viewProps }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.segment, isFirst && styles.first, isLast && styles.last]} />
  );
}

const useStyles = defineStyles((palette) => ({
  segment: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  last: { borderBottomLeftRadius: RADII.lg, borderBottomRightRadius: RADII.lg },
}));
