import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText, Card, IconTile, type IconName } from '../ui';

const ICONS_BY_MEDIA_TYPE: Record<string, IconName> = {
  image: 'image-outline',
  video: 'film-outline',
  audio: 'musical-notes-outline',
};

export function getFileIcon(mime: string): IconName {
  return ICONS_BY_MEDIA_TYPE[mime.split('/')[0] ?? ''] ?? 'document-text-outline';
}

interface ItemPreviewProps {
  icon: IconName;
  title: string;
  detail?: string;
}

/** What is about to be sent or saved. */
export function ItemPreview({ icon, title, detail }: ItemPreviewProps) {
  return (
    <Card isPadded>
      <View accessible style={styles.row}>
        <IconTile name={icon} size={48} />
        <View style={styles.texts}>
          <AppText variant="strong" numberOfLines={4}>
            {title}
          </AppText>
          {detail && (
            <AppText variant="mono" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
