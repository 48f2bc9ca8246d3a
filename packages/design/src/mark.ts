/**
 * The Nearside mark: a lower-case "n" whose right leg is a separate upright pill, a phone standing
 * beside the larger shape. Fill `archPath` with the text colour and `phonePath` with the accent.
 */
export const MARK = {
  viewBox: '0 0 64 64',
  archPath:
    'M8 50.5V30C8 16.745 18.745 6 32 6c8.6 0 16.144 4.523 20.382 11.32c1.9 3.05-0.3 6.68-3.882 6.68c-1.3 0-2.7 0-4.5 0c-1.5 0-2.9-0.5-4.1-1.3C37.7 21.3 35.1 20.5 32 20.5c-5.247 0-9 4.253-9 9.5V50.5a7.5 7.5 0 0 1-15 0Z',
  phonePath: 'M46 29h5a5 5 0 0 1 5 5v19a5 5 0 0 1-5 5h-5a5 5 0 0 1-5-5V34a5 5 0 0 1 5-5Z',
} as const;
