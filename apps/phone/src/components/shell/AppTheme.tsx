import { PALETTES } from '@nearside/design';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Settings } from '../../runtime/settings';
import { PaletteContext } from '../../theme';

interface AppThemeProps {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function AppTheme({ appearance, children }: AppThemeProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(palette.page);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
