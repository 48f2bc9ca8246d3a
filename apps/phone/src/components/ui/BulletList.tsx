import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** Short statements with an icon each, for disclosures and confirmations. */
export function BulletList({ items }: { items: readonly { icon: IconName; text: string }[] }) {
  return (
    <View role="list" style={styles.list}>
      {items.map(({ icon, text }) => (
        <View key={text} accessible role="listitem" style={styles.item}>
          <Icon name={icon} color="accent" />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  item: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
