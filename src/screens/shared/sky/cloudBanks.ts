import type { CloudShape } from './skyScenes';
import { ORB, scatter, STAGE, times } from './stage';

interface Billow {
  cx: number;
  cy: number;
  rx: number;
  ry: number;
  tone: 'lit' | 'shade';
}

/** Billows that drift together. */
export interface CloudBank {
  billows: Billow[];
  /** How firm the edges are, from 0 to 1. */
  core: number;
  opacity: number;
  /** 1 crosses the screen in a minute, and 0 sways on the spot. */
  speed: number;
}

/** A roll of overcast across the whole sky: a lit row under a shaded one, which leaves a bright lower edge. */
function roll(y: number, count: number, ry: number, speed: number): CloudBank {
  const row = times(count, index => ({
    cx: ((index + scatter(index, y) * 0.6) * STAGE.width) / count,
    cy: y + (scatter(index, y + 1) - 0.5) * ry * 0.7,
    rx: (STAGE.width / count) * (0.95 + scatter(index, y + 2) * 0.45),
    ry: ry * (0.85 + scatter(index, y + 3) * 0.3),
  }));
  const billows = [
    ...row.map((billow): Billow => ({ ...billow, tone: 'lit' })),
    ...row.map((billow): Billow => ({
      ...billow,
      cx: billow.cx - 8,
      cy: billow.cy - ry * 0.3,
      tone: 'shade',
    })),
  ];
  return { billows, core: 0.5, opacity: 0.66, speed };
}

/** A fair-weather cloud: a heap of lit billows on a flat, shaded base. */
function puff(x: number, y: number, size: number): Billow[] {
  const heap = times(9, (index): Billow => {
    const across = index / 4 - 1;
    const radius = size * (0.4 - 0.22 * Math.abs(across) + 0.22 * scatter(index, x));
    return {
      cx: x + across * size,
      cy: y - radius * (0.35 + 0.4 * scatter(index, y)),
      rx: radius * 1.25,
      ry: radius,
      tone: 'lit',
    };
  });
  return [...heap, { cx: x, cy: y + size * 0.1, rx: size * 1.3, ry: size * 0.2, tone: 'shade' }];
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
  deck: [roll(218, 6, 24, 0.25), roll(168, 5, 38, 0.4), roll(104, 4, 52, 0.6), roll(24, 3, 70, 0.9)],
  puffs: [
    { billows: [...puff(60, 92, 56), ...puff(235, 54, 44)], core: 0.15, opacity: 0.5, speed: 0.3 },
    { billows: [...puff(290, 270, 84), ...puff(80, 236, 72)], core: 0.3, opacity: 0.6, speed: 0.55 },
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

/** The one cloud that catches the light. It stays beside the sun or the moon, where no text lies. */
export const BRIGHT_CLOUD: CloudBank = {
  billows: puff(ORB.x + 22, ORB.y + 42, 46),
  core: 0.55,
  opacity: 0.8,
  speed: 0,
};
