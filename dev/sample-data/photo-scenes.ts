/** Scenes are drawn in a square of this edge, and cropped to the photo's shape. */
const EDGE = 1000;

type Random = (min: number, max: number) => number;
type Lighting = [zenith: string, horizon: string, sun: string, land: string, water: string];
type Scene = (random: Random, lighting: Lighting) => string;

const LIGHTINGS: [Lighting, ...Lighting[]] = [
  ['#2f7fd8', '#d9eef8', '#fffdf0', '#17483c', '#1386a8'],
  ['#3b2f7a', '#ffa66b', '#fff1c2', '#1d1b3a', '#3a3570'],
  ['#5d9fd6', '#ffe9c4', '#ffffff', '#2f4a23', '#2a9d9b'],
  ['#16294f', '#e7798a', '#ffe0b0', '#141a30', '#27345e'],
  ['#1e9ad6', '#c9f3f0', '#fffbe6', '#1d5a4c', '#0aa5b5'],
  ['#c8607a', '#ffd08a', '#fff6d8', '#4a2334', '#8a4f6b'],
  ['#7c98b3', '#eef1ee', '#ffffff', '#22373c', '#4c7482'],
];

/** A linear congruential generator, so that a seed always draws the same picture. */
function createRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 0x9e3779b1) >>> 0;
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

const repeatShape = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const drawBand = (top: number, fill: string, opacity = 1) =>
  `<rect y="${top}" width="${EDGE}" height="${EDGE - top}" fill="${fill}" opacity="${opacity}"/>`;

/** `haze` from 0 to 1 blends the ridge into the horizon's color. */
function drawRidge(random: Random, top: number, roughness: number, fill: string, haze: number) {
  const phases = [random(0, 6), random(0, 6), random(0, 6)];
  const points = repeatShape(51, (index) => {
    const height = phases.reduce(
      (sum, phase, octave) =>
        sum + (Math.sin(index * 0.13 * 2.6 ** octave + phase) * roughness) / 2.4 ** octave,
      random(-1, 1) * (roughness / 12),
    );
    return `${index * 20},${top + height} `;
  });
  const polygon = `<polygon points="${points}${EDGE},${EDGE} 0,${EDGE}"`;
  return `${polygon} fill="${fill}"/>${polygon} fill="url(#haze)" opacity="${haze}"/>`;
}

function drawPine(x: number, bottom: number, height: number, fill: string) {
  return repeatShape(5, (tier) => {
    const base = bottom - tier * height * 0.17;
    const halfWidth = height * (0.2 - tier * 0.03);
    return `<path d="M${x - halfWidth} ${base}L${x} ${base - height * 0.32}L${x + halfWidth} ${base}z" fill="${fill}"/>`;
  });
}

const drawRipples = (random: Random, top: number, fill: string) =>
  repeatShape(
    50,
    () =>
      `<rect x="${random(-50, EDGE)}" y="${random(top + 8, 860)}" width="${random(30, 150)}" height="2.5" fill="${fill}" opacity="${random(0.1, 0.45)}"/>`,
  );

const drawMountains: Scene = (random, [, , , land]) =>
  repeatShape(5, (index) =>
    drawRidge(random, 470 + index * 85, 70 - index * 9, land, 0.8 - index * 0.2),
  );

const drawLake: Scene = (random, [, horizon, sun, land, water]) =>
  repeatShape(2, (index) =>
    drawRidge(random, 450 + index * 80, 60 - index * 25, land, 0.6 - index * 0.3),
  ) +
  drawBand(590, water) +
  drawBand(590, 'url(#haze)', 0.4) +
  drawRipples(random, 590, random(0, 1) > 0.5 ? sun : horizon) +
  drawRidge(random, 880, 22, land, 0) +
  repeatShape(7, (index) =>
    drawPine(index % 2 ? random(20, 260) : random(780, 980), 900, random(200, 400), land),
  );

const drawBeach: Scene = (random, [, , sun, , water]) => {
  const boatX = random(300, 700);
  const shore = random(740, 800);
  const drawShore = (top: number, fill: string) =>
    `<path d="M0 ${top}Q300 ${top - 70} 560 ${top}T${EDGE} ${top - 30}V${EDGE}H0z" fill="${fill}"/>`;
  return (
    drawBand(520, water) +
    drawBand(520, 'url(#haze)', 0.25) +
    drawRipples(random, 520, sun) +
    `<path d="M${boatX} 560v-95l48 95zm-6 0v-72l-34 72z" fill="#fff"/><path d="M${boatX - 46} 565h100l-16 15h-70z" fill="#27303f"/>` +
    drawShore(shore, '#f7f7f2') +
    drawShore(shore + 16, '#d2b384') +
    drawShore(shore + 55, '#e9cf9f')
  );
};

const drawCity: Scene = (random, [zenith, , sun]) =>
  repeatShape(30, (index) => {
    const isNear = index >= 18;
    const x = isNear ? (index - 18) * 86 : index * 57;
    const top = isNear ? random(470, 720) : random(380, 600);
    const windows = repeatShape(
      isNear ? 48 : 0,
      (cell) =>
        `<rect x="${x + 10 + (cell % 4) * 17}" y="${top + 16 + Math.floor(cell / 4) * 30}" width="9" height="14" fill="${sun}" opacity="${random(0, 1) ** 3}"/>`,
    );
    return `<rect x="${x}" y="${top}" width="${isNear ? 80 : 54}" height="${EDGE}" fill="${isNear ? '#182038' : zenith}" opacity="${isNear ? 1 : 0.55}"/>${windows}`;
  });

const drawMeadow: Scene = (random, [, , , land]) => {
  const hue = random(-70, 55);
  return (
    drawRidge(random, 470, 35, land, 0.55) +
    drawRidge(random, 540, 18, '#5c8f3a', 0.25) +
    drawRidge(random, 620, 12, '#3f7330', 0) +
    repeatShape(170, (index) => {
      const radius = 2 + (index / 170) ** 2 * 24;
      const center = `cx="${random(0, EDGE)}" cy="${600 + index * 2.2}"`;
      return `<circle ${center} r="${radius}" fill="hsl(${Math.round(360 + hue + random(-10, 10)) % 360},85%,62%)"/><circle ${center} r="${radius / 3.5}" fill="#3a2a17"/>`;
    })
  );
};

const drawBalloons: Scene = (random, lighting) =>
  drawRidge(random, 700, 30, '#a5613b', 0.5) +
  drawRidge(random, 780, 30, lighting[3], 0.1) +
  repeatShape(
    4,
    (index) =>
      `<g transform="translate(${random(180, 820)} ${random(260, 560)}) scale(${0.4 + index * 0.35})">` +
      `<path d="M-14 86C-110-10-50-70 0-70S110-10 14 86z" fill="hsl(${Math.round(random(0, 360))},70%,54%)"/>` +
      `<path d="M-5 86C-40-10-18-70 0-70S40-10 5 86z" fill="#fff3dc"/><rect x="-9" y="96" width="18" height="14" rx="3" fill="#4b3222"/></g>`,
  );

const SCENES = [drawLake, drawCity, drawMountains, drawBeach, drawMeadow, drawBalloons];

/** Returns an SVG picture. Consecutive seeds differ in both subject and light. */
export function drawScene(seed: number, width: number, height: number): string {
  const random = createRandom(seed);
  const lighting = LIGHTINGS[seed % LIGHTINGS.length] ?? LIGHTINGS[0];
  const [zenith, horizon, sun] = lighting;
  const drawSubject = SCENES[seed % SCENES.length] ?? drawLake;
  const sunCenter = `cx="${random(250, 750)}" cy="${random(280, 430)}"`;
  const clouds = repeatShape(
    9,
    () =>
      `<ellipse cx="${random(0, EDGE)}" cy="${random(120, 420)}" rx="${random(110, 260)}" ry="${random(14, 40)}" fill="url(#glow)" opacity="${random(0.3, 0.8)}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${EDGE} ${EDGE}" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1"><stop offset=".08" stop-color="${zenith}"/><stop offset=".58" stop-color="${horizon}"/></linearGradient>
    <linearGradient id="haze" x2="0" y2="1"><stop stop-color="${horizon}" stop-opacity=".85"/><stop offset=".3" stop-color="${horizon}"/><stop offset="1" stop-color="${zenith}"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="${sun}" stop-opacity=".9"/><stop offset="1" stop-color="${sun}" stop-opacity="0"/></radialGradient>
    ${drawBand(0, 'url(#sky)')}<circle ${sunCenter} r="210" fill="url(#glow)"/><circle ${sunCenter} r="34" fill="${sun}"/>
    ${clouds}${drawSubject(random, lighting)}</svg>`;
}
