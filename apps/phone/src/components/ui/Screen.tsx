import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING, usePalette } from '../../theme';
import { HeaderBar, LargeTitle, useCollapsingHeader, type HeaderProps } from './CollapsingHeader';
import { ScreenFrame } from './ScreenFrame';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  footer?: ReactNode;
  /** Enables pull to refresh. */
  refresh?: { run(): void; isPending: boolean };
}

/** A scrolling screen under a collapsing header. */
export function Screen({ children, footer, refresh, ...header }: ScreenProps) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { scrollOffset, scrollProps } = useCollapsingHeader();
  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.xl + (footer ? 0 : bottom) },
        ]}
        refreshControl={
          refresh && (
            <RefreshControl
              refreshing={refresh.isPending}
              onRefresh={refresh.run}
              colors={[palette.accent]}
              progressBackgroundColor={palette.raised}
            />
          )
        }
      >
        <LargeTitle {...header} scrollOffset={scrollOffset} />
        {children}
      </ScrollView>
      <HeaderBar {...header} scrollOffset={scrollOffset} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
