/** Text and status colours reach a contrast of 4.5 on every surface of their palette. */
export interface Palette {
  scheme: 'light' | 'dark';

  page: string;
  /** Bars, sheets and side columns. */
  bar: string;
  card: string;
  /** Icon tiles, secondary buttons and incoming bubbles. */
  raised: string;
  hairline: string;
  /** The border of a field or control; it reaches a contrast of 3. */
  outline: string;
  /** Translucent; drawn over a pressed or hovered row. */
  pressed: string;
  /** Translucent; drawn behind a sheet or dialog. */
  scrim: string;

  text: string;
  textSecondary: string;
  textTertiary: string;

  accent: string;
  success: string;
  warning: string;
  error: string;
  /** Text on a fill of `accent`, `success`, `warning` or `error`. */
  onAccent: string;

  /** Backgrounds for text in the colour of the same name. */
  accentSoft: string;
  successSoft: string;
  warningSoft: string;
  errorSoft: string;
}

const light: Palette = {
  scheme: 'light',
  page: '#f4f6fb',
  bar: '#eaeef7',
  card: '#ffffff',
  raised: '#dde4f2',
  hairline: '#d9dfed',
  outline: '#74809c',
  pressed: 'rgba(43, 87, 201, 0.08)',
  scrim: 'rgba(16, 22, 40, 0.58)',
  text: '#171d2e',
  textSecondary: '#4d5a78',
  textTertiary: '#586482',
  accent: '#2b57c9',
  success: '#0b6b4a',
  warning: '#775a00',
  error: '#b3261e',
  onAccent: '#ffffff',
  accentSoft: '#e2eafd',
  successSoft: '#dbf2e8',
  warningSoft: '#faefcd',
  errorSoft: '#fce6e4',
};

const dark: Palette = {
  scheme: 'dark',
  page: '#080a0f',
  bar: '#0c0f18',
  card: '#0f131e',
  raised: '#171d33',
  hairline: '#1f2639',
  outline: '#606d8d',
  pressed: 'rgba(138, 168, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.58)',
  text: '#e2e8f4',
  textSecondary: '#97a4c2',
  textTertiary: '#7c8aaa',
  accent: '#6592ff',
  success: '#5fd3a5',
  warning: '#e8c26a',
  error: '#ff8f8f',
  onAccent: '#070b18',
  accentSoft: '#141f3d',
  successSoft: '#0f2622',
  warningSoft: '#282316',
  errorSoft: '#2d181d',
};

const amoled: Palette = {
  ...dark,
  page: '#000000',
  bar: '#05060a',
  card: '#090b12',
  raised: '#131829',
};

export const PALETTES = { light, dark, amoled };
export type PaletteName = keyof typeof PALETTES;
