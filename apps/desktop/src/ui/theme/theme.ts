import {
  FONT_FAMILIES,
  MOTION,
  PALETTES,
  RADII,
  SPACING,
  TYPE_STYLES,
  type Palette,
} from '@nearside/design';
import { create } from 'zustand';

type ColorScheme = Palette['scheme'];

export const useColorScheme = create<ColorScheme>(() => 'light');

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

/** Sets one CSS variable for each token: `color` and `textSecondary` give `--color-text-secondary`. */
function setVariables<Token>(
  prefix: string,
  tokens: Record<string, Token>,
  formatValue: (token: Token) => string,
) {
  for (const [name, token] of Object.entries(tokens)) {
    const kebabName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    document.documentElement.style.setProperty(`--${prefix}-${kebabName}`, formatValue(token));
  }
}

export function applyTokens() {
  setVariables('space', SPACING, (length) => `${length}px`);
  setVariables('radius', RADII, (length) => `${length}px`);
  setVariables(
    'font-family',
    FONT_FAMILIES,
    (family) => `'${family} Variable', system-ui, sans-serif`,
  );
  setVariables('text', TYPE_STYLES, ({ size }) => `${size}px`);
  setVariables(
    'font',
    TYPE_STYLES,
    ({ weight, size, lineHeight, family }) =>
      `${weight} ${size}px/${lineHeight}px var(--font-family-${family})`,
  );
  setVariables(
    'motion',
    { quick: MOTION.quickMs, transition: MOTION.transitionMs },
    (durationMs) => `${durationMs}ms cubic-bezier(${MOTION.easing.join()})`,
  );
}

/** Applies the palette of `theme`. For `system` it follows the system until the next call. */
export function applyTheme(theme: ColorScheme | 'system') {
  const systemScheme = darkSchemeQuery.matches ? 'dark' : 'light';
  const { scheme, ...colors } = PALETTES[theme === 'system' ? systemScheme : theme];
  setVariables('color', colors, String);
  document.documentElement.style.colorScheme = scheme;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.bar);
  useColorScheme.setState(scheme, true);
  darkSchemeQuery.onchange = () => applyTheme(theme);
}
