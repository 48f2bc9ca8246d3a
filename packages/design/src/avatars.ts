export interface AvatarColors {
  background: string;
  foreground: string;
}

/** Each hue as a pale and a deep tone, which swap roles between the schemes. */
export const AVATAR_TONES = [
  { pale: '#cfdcff', deep: '#1f3a85' },
  { pale: '#c2eedb', deep: '#0d4d39' },
  { pale: '#fbe3ae', deep: '#5a4108' },
  { pale: '#ffd3d6', deep: '#74222f' },
  { pale: '#e3d5ff', deep: '#472b87' },
  { pale: '#bfebf5', deep: '#0c4a59' },
  { pale: '#ffd9c0', deep: '#6d3210' },
  { pale: '#fbd2ee', deep: '#6a2156' },
] as const;

/** Equal values of `key` give equal colours, on both devices. */
export function getAvatarColors(key: string, scheme: 'light' | 'dark'): AvatarColors {
  const hash = Array.from(key).reduce((sum, char) => (sum * 31 + char.charCodeAt(0)) % 65521, 0);
  const { pale, deep } = AVATAR_TONES[hash % AVATAR_TONES.length] ?? AVATAR_TONES[0];
  return scheme === 'light'
    ? { background: pale, foreground: deep }
    : { background: deep, foreground: pale };
}

/** Returns the first letters of the first and last word, or null when `name` has no letter. */
export function getInitials(name: string): string | null {
  const [first, ...others] = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return first ? (first + (others.at(-1) ?? '')).toUpperCase() : null;
}
