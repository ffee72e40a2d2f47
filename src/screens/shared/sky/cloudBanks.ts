import { scatter, times } from './scatter';
import type { CloudShape } from './skyScenes';
import { STAGE } from './stageSize';

export interface Billow {
  cx: number;
  cy: number;
  rx: number;
  ry: number;
  tone: 'lit' | 'shade';
}

export interface Cloud {
  billows: Billow[];
  /** How firm the edges are, from 0 to 1. */
  core: number;
  opacity: number;
}

/** Billows that drift together. At a speed of 1 they cross the screen in a minute. */
type CloudBank = Cloud & { speed: number };

/** A roll of overcast across the whole sky: a lit row under a shaded one, which leaves bright, hanging pouches. */
function roll(y: number, count: number, ry: number, speed: number): CloudBank {
  const lit = times(count, (index): Billow => {
    const size = 0.7 + scatter(index, y + 2) * 0.6;
    const swell = Math.sin((2 * Math.PI * index) / count + y);
    return {
      cx: ((index + scatter(index, y) * 0.5) * STAGE.width) / count,
      cy: y + (swell + scatter(index, y + 1) - 0.5) * ry * 0.4,
      rx: (STAGE.width / count) * size,
      ry: ry * size,
      tone: 'lit',
    };
  });
  const shade = lit.map(({ cx, cy, rx, ry }): Billow => ({
    cx: cx - rx * 0.15,
    cy: cy - ry * 0.5,
    rx: rx * 1.5,
    ry: ry * 1.6,
    tone: 'shade',
  }));
  return { billows: [...lit, ...shade], core: 0.72, opacity: 0.72, speed };
}

/** A fair-weather cloud two units wide: a heap of lit billows on a flat, shaded base. */
const HEAP: Billow[] = [
  { cx: 0.12, cy: -0.52, rx: 0.54, ry: 0.52, tone: 'lit' },
  { cx: 0.14, cy: -0.3, rx: 0.6, ry: 0.42, tone: 'shade' },
  { cx: -0.36, cy: -0.3, rx: 0.46, ry: 0.42, tone: 'lit' },
  { cx: 0.58, cy: -0.2, rx: 0.4, ry: 0.36, tone: 'lit' },
  { cx: -0.76, cy: -0.06, rx: 0.34, ry: 0.27, tone: 'lit' },
  { cx: 0.86, cy: -0.02, rx: 0.28, ry: 0.22, tone: 'lit' },
  { cx: 0.04, cy: 0, rx: 1.04, ry: 0.25, tone: 'lit' },
  { cx: 0.04, cy: 0.06, rx: 1.1, ry: 0.2, tone: 'shade' },
];

function puff(x: number, y: number, size: number): Billow[] {
  return HEAP.map(({ cx, cy, rx, ry, tone }) => ({
    cx: x + cx * size,
    cy: y + cy * size,
    rx: rx * size,
    ry: ry * size,
    tone,
  }));
}

/** Long, thin billows scattered down to `depth`. */
function wisps(count: number, depth: number, rx: number, ry: number): Billow[] {
  return times(count, index => ({
    cx: scatter(index, ry) * STAGE.width,
    cy: ry + ((index + scatter(index, rx)) * depth) / count,
    rx: rx * (0.7 + scatter(index, 1) * 0.6),
    ry: ry * (0.6 + scatter(index, 2) * 0.8),
    tone: index % 3 === 2 ? 'shade' : 'lit',
  }));
}

/** From far to near. Near banks are larger and faster. */
export const CLOUD_BANKS: Record<CloudShape, CloudBank[]> = {
  deck: [roll(226, 10, 18, 0.25), roll(176, 8, 28, 0.4), roll(108, 6, 42, 0.6), roll(20, 4, 60, 0.9)],
  puffs: [
    {
      billows: [...puff(50, 84, 46), ...puff(215, 58, 34), ...puff(250, 64, 28)],
      core: 0.35,
      opacity: 0.4,
      speed: 0.3,
    },
    {
      billows: [...puff(270, 268, 84), ...puff(352, 276, 52), ...puff(84, 208, 66)],
      core: 0.55,
      opacity: 0.62,
      speed: 0.55,
    },
  ],
  streaks: [
    { billows: wisps(8, 300, 170, 16), core: 0, opacity: 0.75, speed: 2 },
    { billows: wisps(12, 340, 110, 2.2), core: 0.1, opacity: 1, speed: 9 },
  ],
  mist: [
    { billows: wisps(6, 360, 260, 60), core: 0, opacity: 0.7, speed: 0.4 },
    { billows: wisps(7, 340, 200, 24), core: 0, opacity: 0.8, speed: 0.9 },
  ],
};

/** The one cloud that catches the light, placed from the centre of the sun or the moon. */
export const BRIGHT_CLOUD: Cloud = { billows: puff(15, 38, 36), core: 0.78, opacity: 1 };
