/** Lengths are dp on the phone and CSS pixels on the desktop. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { sm: 6, md: 10, button: 14, lg: 16, sheet: 22, pill: 999 } as const;

export const FONT_FAMILIES = { sans: 'Inter', mono: 'JetBrains Mono' } as const;

export interface TypeStyle {
  family: keyof typeof FONT_FAMILIES;
  size: number;
  lineHeight: number;
  weight: 400 | 500 | 600 | 700;
  letterSpacing: number;
}

export const TYPE_STYLES = {
  title: { family: 'sans', size: 34, lineHeight: 41, weight: 700, letterSpacing: -0.8 },
  headline: { family: 'sans', size: 26, lineHeight: 32, weight: 700, letterSpacing: -0.5 },
  heading: { family: 'sans', size: 20, lineHeight: 26, weight: 600, letterSpacing: -0.3 },
  lead: { family: 'sans', size: 16, lineHeight: 24, weight: 400, letterSpacing: 0 },
  strong: { family: 'sans', size: 15, lineHeight: 20, weight: 600, letterSpacing: -0.1 },
  body: { family: 'sans', size: 14, lineHeight: 20, weight: 400, letterSpacing: 0 },
  caption: { family: 'sans', size: 13, lineHeight: 18, weight: 400, letterSpacing: 0 },
  label: { family: 'sans', size: 12, lineHeight: 16, weight: 500, letterSpacing: 0 },
  /** Set in upper case. */
  section: { family: 'sans', size: 12, lineHeight: 16, weight: 600, letterSpacing: 1 },
  mono: { family: 'mono', size: 12, lineHeight: 16, weight: 500, letterSpacing: 0 },
  /** The match number and the manual pairing code. */
  code: { family: 'mono', size: 40, lineHeight: 52, weight: 500, letterSpacing: 2 },
} as const satisfies Record<string, TypeStyle>;
export type TypeStyleName = keyof typeof TYPE_STYLES;

export const MOTION = {
  quickMs: 160,
  transitionMs: 220,
  /** Control points of a cubic ease-out. */
  easing: [0.33, 1, 0.68, 1],
} as const;
