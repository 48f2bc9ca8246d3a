import { describe, expect, it } from 'vitest';
import { AVATAR_TONES } from './avatars';
import { PALETTES } from './palettes';

const SURFACES = ['page', 'bar', 'card', 'raised'];
const STATUS_COLORS = ['accent', 'success', 'warning', 'error'];
const TEXT_COLORS = ['text', 'textSecondary', 'textTertiary', ...STATUS_COLORS];

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  const listPairsBelow = (minimum, pairs) =>
    pairs.filter(([first, second]) => getContrast(palette[first], palette[second]) < minimum);

  it('gives every text colour a contrast of 4.5 on every surface', () => {
    const pairs = TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface]));
    expect(listPairsBelow(4.5, pairs)).toEqual([]);
  });

  it('gives text a contrast of 4.5 on each soft background', () => {
    const pairs = STATUS_COLORS.flatMap((status) =>
      [status, 'text', 'textSecondary'].map((text) => [text, `${status}Soft`]),
    );
    expect(listPairsBelow(4.5, pairs)).toEqual([]);
  });

  it('gives text a contrast of 4.5 on each status fill', () => {
    const pairs = STATUS_COLORS.map((status) => ['onAccent', status]);
    expect(listPairsBelow(4.5, pairs)).toEqual([]);
  });

  it('gives outlines a contrast of 3 on every surface', () => {
    const pairs = SURFACES.map((surface) => ['outline', surface]);
    expect(listPairsBelow(3, pairs)).toEqual([]);
  });
});

it('gives avatar initials a contrast of 4.5', () => {
  expect(AVATAR_TONES.filter(({ pale, deep }) => getContrast(pale, deep) < 4.5)).toEqual([]);
});
