import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING } from '../../theme';
import { HeaderBar, LargeTitle, useCollapsingHeader, type HeaderProps } from './CollapsingHeader';
import { ScreenFrame } from './ScreenFrame';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'ListEmptyComponent'
>;

interface ListScreenProps<Item> extends HeaderProps, ListProps<Item> {
  /** Shown between the title and the first item. */
  children?: ReactNode;
}

/** A virtualized list under a collapsing header. */
export function ListScreen<Item>({
  title,
  hasBackButton,
  headerAction,
  children,
  ...listProps
}: ListScreenProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  const { scrollOffset, scrollProps } = useCollapsingHeader();
  const header = { title, hasBackButton, headerAction, scrollOffset };
  return (
    <ScreenFrame>
      <View style={styles.column}>
        <FlashList
          {...listProps}
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          // Otherwise an item inserted at index 0 appears above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: SPACING.lg,
            paddingBottom: SPACING.xl + bottom,
          }}
          ListHeaderComponent={
            <View style={styles.header}>
              <LargeTitle {...header} />
              {children}
            </View>
          }
        />
      </View>
      <HeaderBar {...header} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, flex: 1 },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
