import { Resvg } from '@resvg/resvg-js';
import { contrast, over } from '../../../../test/contrast';
import { CONDITIONS } from '../../../utils/weather/weatherSnapshot';
import tokens from '../theme/tokens.json';
import { litMoonPath } from './moonShape';
import { GLOW_COLORS, SKY_SCENES, UNKNOWN_SKY } from './skyScenes';

const { dark } = tokens.color;
const inksOnCards = [
  dark.text,
  dark.textSecondary,
  dark.accent,
  ...Object.values(tokens.potentialBand).map(band => band.onDark),
];

describe.each(['day', 'night'])('by %s', time => {
  // A blend is never lighter than the lightest of its colours, so checking each one covers the whole sky.
  test.each(CONDITIONS)('text keeps 4.5:1 over the %s sky, and on its cards', condition => {
    const grounds = [
      ...tokens.sky[condition][time],
      ...(SKY_SCENES[condition].clouds?.[time] ?? []),
      GLOW_COLORS[time],
      ...UNKNOWN_SKY,
    ];
    const pairs = grounds.flatMap(ground => [
      [dark.textOnSky, ground],
      ...inksOnCards.map(ink => [ink, over(dark.skyCard, ground)]),
    ]);
    expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
  });
});

test.each([
  [0, 0, 0],
  [0.125, 0, 0.29],
  [0.25, 0, 1],
  [0.375, 0.71, 1],
  [0.5, 1, 1],
  [0.625, 1, 0.71],
  [0.875, 0.29, 0],
])('at phase %d the moon’s left half is %d lit and its right half %d', (phase, left, right) => {
  const litShare = fromX => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${fromX} -100 100 200"><path d="${litMoonPath(phase, 100)}"/></svg>`;
    const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
    return pixels.reduce((sum, channel) => sum + channel / 255, 0) / ((Math.PI * 100 ** 2) / 2);
  };
  expect([litShare(-100), litShare(0)]).toEqual([expect.closeTo(left, 1), expect.closeTo(right, 1)]);
});
