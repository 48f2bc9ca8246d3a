import { type Color, drawRaster, type Raster } from '../stand-ins/images/raster';

function parseColor(hex: string): Color {
  const value = Number.parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function mixColors(from: Color, to: Color, amount: number): Color {
  const ratio = Math.min(1, Math.max(0, amount));
  const mixChannel = (index: 0 | 1 | 2) => from[index] + (to[index] - from[index]) * ratio;
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

type Ellipse = [centerX: number, centerY: number, radiusX: number, radiusY: number];

export interface Portrait {
  background: string;
  skin: string;
  hair: string;
  shirt: string;
  hasLongHair?: boolean;
}

const AVATAR_SIZE = 96;

export function drawPortrait({ background, skin, hair, shirt, hasLongHair }: Portrait): Raster {
  const shapes: [string, Ellipse][] = [
    [hair, hasLongHair ? [0.5, 0.52, 0.28, 0.36] : [0.5, 0.38, 0.22, 0.21]],
    [shirt, [0.5, 1.04, 0.38, 0.3]],
    [skin, [0.5, 0.7, 0.08, 0.11]],
    [skin, [0.5, 0.46, 0.185, 0.22]],
    [hair, [0.46, 0.27, 0.17, 0.085]],
    ['#2a2230', [0.43, 0.47, 0.018, 0.02]],
    ['#2a2230', [0.57, 0.47, 0.018, 0.02]],
    ['#ffffff', [0.5, 0.565, 0.06, 0.036]],
    [skin, [0.5, 0.54, 0.075, 0.028]],
  ];
  const layers = shapes.map(([hex, ellipse]) => ({ color: parseColor(hex), ellipse }));
  return drawRaster(AVATAR_SIZE, AVATAR_SIZE, (x, y) =>
    layers.reduce((below, { color, ellipse: [centerX, centerY, radiusX, radiusY] }) => {
      const distance = Math.hypot((x - centerX) / radiusX, (y - centerY) / radiusY);
      return mixColors(
        below,
        color,
        0.5 + (1 - distance) * Math.min(radiusX, radiusY) * AVATAR_SIZE,
      );
    }, parseColor(background)),
  );
}

const LANDSCAPES = {
  sunset: ['#3b2f7a', '#ffa66b', '#fff1c2', '#1d1b3a'],
  morning: ['#4f9be8', '#e3f3f5', '#fffbe6', '#14483f'],
};
const LANDSCAPE_WIDTH = 640;
const LANDSCAPE_HEIGHT = 480;
const RIDGE_COUNT = 4;

export function drawLandscape(name: keyof typeof LANDSCAPES): Raster {
  const [zenith, horizon, sun, ground] = LANDSCAPES[name].map(parseColor) as [
    Color,
    Color,
    Color,
    Color,
  ];
  const phase = name.length;
  return drawRaster(LANDSCAPE_WIDTH, LANDSCAPE_HEIGHT, (x, y) => {
    const sunDistance = Math.hypot(((x - 0.66) * LANDSCAPE_WIDTH) / LANDSCAPE_HEIGHT, y - 0.42);
    const sunlight = Math.max((0.08 - sunDistance) * LANDSCAPE_HEIGHT, 0.55 - sunDistance * 1.6);
    let color = mixColors(mixColors(zenith, horizon, y / 0.6), sun, sunlight);
    for (let ridge = 1; ridge <= RIDGE_COUNT; ridge++) {
      const top =
        0.42 +
        ridge * 0.11 +
        0.05 * Math.sin(x * 6 + ridge * phase) +
        0.015 * Math.sin(x * 19 + ridge * 2);
      color = mixColors(
        color,
        mixColors(horizon, ground, 0.2 + ridge * 0.2),
        (y - top) * LANDSCAPE_HEIGHT,
      );
    }
    return color;
  });
}
