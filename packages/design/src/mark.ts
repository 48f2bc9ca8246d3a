/**
 * The Nearside mark: a lower-case "n" whose right leg is a phone. Fill `archPath` with the text
 * colour and `phonePath` with the accent.
 */
export const MARK = {
  viewBox: '0 0 64 64',
  archPath:
    'M8 54.5V30A24 24 0 0 1 55.1 23.5A2 2 0 0 1 53.17 26H41.2A2.2 2.2 0 0 1 39.4 24.9A9 9 0 0 0 23 30V54.5A3.5 3.5 0 0 1 19.5 58H11.5A3.5 3.5 0 0 1 8 54.5Z',
  phonePath:
    'M44 29.5H52.5A3.5 3.5 0 0 1 56 33V54.5A3.5 3.5 0 0 1 52.5 58H44A3.5 3.5 0 0 1 40.5 54.5V33A3.5 3.5 0 0 1 44 29.5ZM46 32.4A1 1 0 0 0 46 34.4H50.5A1 1 0 0 0 50.5 32.4Z',
} as const;
