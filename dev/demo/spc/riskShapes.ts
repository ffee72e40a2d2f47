import { roundPoint, toPosition, type Polygon, type Position } from '../../../src/utils/geo/point';

interface StormSystem {
  centre: Position;
  /** Half its length and width, in degrees. */
  reach: [number, number];
  tiltRad: number;
  /** How many contours it nests. */
  depth: number;
}

const SYSTEMS: StormSystem[] = [
  { centre: [-97.2, 36], reach: [8, 4.6], tiltRad: 1.2, depth: 4 },
  { centre: [-86.6, 35.2], reach: [5.4, 2.9], tiltRad: 1, depth: 3 },
  { centre: [-90.5, 43.4], reach: [2.7, 1.5], tiltRad: -0.3, depth: 1 },
  { centre: [-76.6, 40], reach: [3.6, 1.7], tiltRad: 0.6, depth: 2 },
  { centre: [-106.5, 45.2], reach: [3.8, 1.8], tiltRad: -0.4, depth: 1 },
];

const CONTOUR_SCALES = [1, 0.7, 0.44, 0.25];
const CONTOUR_VERTICES = 48;

/** Generous enough to hold every town once its corners are rounded. */
// prettier-ignore
const COUNTRY: Position[] = [
  [-125.6, 49.9], [-118, 49.3], [-104, 49.2], [-94.5, 49.9], [-88, 48.2], [-82.8, 46.6], [-81.8, 43], [-77.5, 43.9],
  [-75, 45.5], [-71.5, 45.4], [-68.8, 48.4], [-66, 45], [-69.6, 43], [-69, 40.8], [-74, 38.8], [-74.8, 34.8],
  [-80.4, 31.2], [-79, 25.4], [-82.2, 23.7], [-84, 28.8], [-89.5, 28.5], [-95.6, 28.2], [-96.8, 24.9], [-100.4, 26.9],
  [-104.4, 28.8], [-107.5, 31], [-112.5, 31], [-118.2, 32], [-122.8, 36], [-125.2, 40.5], [-124.7, 45],
];

/** Chaikin's corner cutting. */
function rounded(ring: Position[]): Position[] {
  return ring.flatMap(([lon, lat], index) => {
    const [nextLon, nextLat] = ring[(index + 1) % ring.length] ?? [lon, lat];
    return [0.25, 0.75].map((share): Position => [
      lon + share * (nextLon - lon),
      lat + share * (nextLat - lat),
    ]);
  });
}

function contour({ centre, reach, tiltRad }: StormSystem, scale: number, seed: number): Position[] {
  return Array.from({ length: CONTOUR_VERTICES }, (_, index) => {
    const angle = (2 * Math.PI * index) / CONTOUR_VERTICES;
    const wobble =
      0.09 * Math.sin(3 * angle + centre[0] + seed + 2 * scale) + 0.04 * Math.sin(5 * angle + 7 * scale);
    const along = reach[0] * scale * (1 + wobble) * Math.cos(angle);
    const across = reach[1] * scale * (1 + wobble) * Math.sin(angle);
    return [
      centre[0] + along * Math.cos(tiltRad) - across * Math.sin(tiltRad),
      centre[1] + along * Math.sin(tiltRad) + across * Math.cos(tiltRad),
    ];
  });
}

const closed = (ring: Position[]): Position[] =>
  [...ring, ...ring.slice(0, 1)].map(([lon, lat]) => toPosition(roundPoint({ lon, lat }, 2)));

/** The outlines at one depth. 0 is the whole country, −1 a fringe around it, and deeper ones nest in the storm systems. */
function outlines(depth: number, seed: number, systems = SYSTEMS): Position[][] {
  if (depth <= 0) {
    const spread = ([lon, lat]: Position): Position => [
      lon - depth * 0.04 * (lon + 97),
      lat - depth * 0.1 * (lat - 38),
    ];
    return [closed(rounded(rounded(COUNTRY.map(spread))))];
  }
  return systems
    .filter(system => system.depth >= depth)
    .map(system => closed(contour(system, CONTOUR_SCALES[depth - 1] ?? 0, seed)));
}

/** The area at one depth, with holes where the next one sits if `isPierced`. */
export function riskShape(depth: number, seed: number, isPierced: boolean): Polygon[] {
  const groups = depth <= 0 ? [SYSTEMS] : SYSTEMS.map(system => [system]);
  return groups.flatMap(systems =>
    outlines(depth, seed, systems).map(outer => [
      outer,
      ...(isPierced ? outlines(depth + 1, seed, systems) : []),
    ]),
  );
}
