import { PALETTES, type Palette } from '@nearside/design';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export type ColorName = Exclude<keyof Palette, 'scheme'>;
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

export const TONE_COLORS = {
  neutral: { foreground: 'textSecondary', background: 'raised' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  error: { foreground: 'error', background: 'errorSoft' },
} as const satisfies Record<Tone, { foreground: ColorName; background: ColorName }>;

export const PaletteContext = createContext<Palette>(PALETTES.dark);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns a hook that gives the styles for the current palette, created once for each palette. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (palette: Palette) => Styles,
): () => Styles {
  const cache = new Map<Palette, Styles>();

  function getCachedStyles(palette: Palette): Styles {
    const styles = cache.get(palette) ?? StyleSheet.create(getStyles(palette));
    cache.set(palette, styles);
    return styles;
  }

  return function useStyles() {
    return getCachedStyles(usePalette());
  };
}
