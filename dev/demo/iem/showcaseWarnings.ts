import { SEARCH_MARGIN_MS } from '../../../src/utils/replay/warnings/warningSearch';
import { warningFeature, type WarningFeature } from './warningFeature';

type Warning = [
  office: string,
  number: number,
  from: string,
  until: string,
  corners: string,
  tag?: 'pds' | 'emergency',
];

/**
 * The main National Weather Service warnings for Hackleburg and Tuscaloosa 2011, Moore 2013 and Mayfield 2021,
 * by touchdown time, as the Iowa Environmental Mesonet has them. Times are UTC. Updates and
 * some lesser corners are left out.
 */
// prettier-ignore
const SHOWCASES: Record<string, Warning[]> = {
  '2011-04-27T20:05Z': [
    ['BMX', 101, '19:59', '20:45', '-87.64 34.31;-87.64 34.3;-88.21 33.97;-88.22 33.98;-88.18 34.31;-88.16 34.33'],
    ['HUN', 69, '20:17', '21:00', '-87.66 34.73;-87.33 34.44;-87.63 34.3;-87.64 34.31;-88.11 34.32;-88.16 34.32;-88.16 34.33'],
    ['HUN', 72, '20:51', '21:15', '-87.54 34.43;-87.53 34.57;-87.51 34.58;-87.51 34.61;-87.02 34.88;-86.87 34.8;-86.85 34.64;-87.49 34.37'],
    ['HUN', 77, '21:11', '21:45', '-86.6 34.8;-87.22 34.5;-87.36 34.62;-86.76 35'],
    ['HUN', 83, '21:37', '22:00', '-86.3 34.94;-86.32 34.93;-86.32 34.91;-86.34 34.88;-86.34 34.87;-86.78 34.72;-86.79 34.91;-86.42 35.08'],
    ['HUN', 84, '21:39', '22:15', '-86.66 34.85;-86.55 34.6;-87.18 34.41;-87.28 34.61'],
    ['HUN', 88, '21:56', '22:30', '-86.23 35.21;-86.05 34.98;-86.54 34.84;-86.63 35;-86.36 35.14;-86.36 35.13;-86.35 35.14;-86.34 35.13;-86.31 35.13;-86.3 35.14;-86.32 35.15;-86.31 35.17'],
    ['HUN', 90, '22:05', '22:30', '-86.45 34.74;-86.78 34.67;-86.79 34.83;-86.53 34.93'],
    ['HUN', 93, '22:19', '22:45', '-85.91 35.29;-85.89 35.26;-85.89 35.23;-85.86 35.23;-85.87 35.06;-86.08 34.99;-86.24 34.99;-86.31 35.15;-85.96 35.31;-85.95 35.31'],
  ],
  '2011-04-27T21:43Z': [
    ['BMX', 104, '20:38', '21:45', '-88.34 33.03;-87.63 33.38;-87.44 33.01;-88.37 32.72'],
    ['BMX', 109, '21:47', '22:45', '-87.32 33.57;-87.32 33.52;-87.28 33.51;-87.34 33.47;-87.22 33.4;-87.23 33.37;-87.15 33.31;-87.12 33.31;-87.07 33.24;-87.15 33.24;-87.18 33.2;-87.19 33.14;-87.28 33.14;-87.32 33.07;-87.61 33.01;-87.71 33.01;-87.72 32.99;-87.89 32.93;-88.01 33.1'],
    ['BMX', 114, '22:31', '23:30', '-86.66 33.76;-86.55 33.76;-86.53 33.66;-86.55 33.56;-86.49 33.55;-86.49 33.51;-86.4 33.51;-86.36 33.36;-87.02 33.24;-87.15 33.24;-87.17 33.21;-87.29 33.18;-87.44 33.43;-87.3 33.52;-87.19 33.55;-87.18 33.6;-87.09 33.64;-87.09 33.66;-86.81 33.84;-86.76 33.84'],
  ],
  '2013-05-20T19:56Z': [
    ['OUN', 24, '19:40', '20:15', '-97.4 35.22;-97.71 35.19;-97.75 35.3;-97.44 35.43'],
    ['OUN', 26, '20:01', '20:45', '-97.63 35.24;-97.66 35.32;-97.38 35.47;-97.28 35.27'],
  ],
  '2021-12-11T02:54Z': [
    ['MEG', 66, '02:28', '02:58', '-88.96 36.5;-89.33 36.33;-89.44 36.47;-89.42 36.5;-89.3 36.51'],
    ['PAH', 34, '02:29', '03:30', '-89.41 36.51;-88.91 36.77;-88.82 36.77;-88.82 36.5'],
    ['PAH', 36, '03:05', '03:45', '-88.81 36.79;-88.39 37.05;-88.2 36.82;-88.49 36.69;-88.81 36.54', 'pds'],
    ['PAH', 38, '03:26', '03:35', '-88.69 36.67;-88.75 36.72;-88.65 36.79;-88.57 36.72', 'emergency'],
    ['PAH', 39, '03:40', '04:30', '-88.58 36.84;-88.04 37.17;-87.97 37.07;-87.9 36.99;-88.51 36.74'],
    ['PAH', 41, '04:09', '05:00', '-87.94 36.98;-88.06 37.15;-87.68 37.42;-87.32 37.2;-87.52 37.11'],
    ['PAH', 45, '04:36', '05:15', '-86.96 37.25;-87.37 37.19;-87.69 37.4;-87.29 37.64;-87.04 37.56'],
    ['LMK', 18, '04:42', '05:45', '-87.14 37.34;-87.13 37.48;-86.83 37.74;-86.58 37.55;-87.01 37.35'],
    ['LMK', 19, '05:07', '06:00', '-86.39 37.98;-86.15 37.8;-86.24 37.66;-86.65 37.5;-86.81 37.73'],
  ],
};

export const STAND_IN_TEXT = [
  'WFUS00 DEMO 000000',
  'STAND-IN TEXT',
  'This is not what the forecaster wrote. The times and corners of this warning are real, but its updates and its text are not on this machine.',
  '$$',
].join('\n\n');

function toFeature([wfo, eventid, from, until, corners, tag]: Warning, day: string): WarningFeature {
  const properties = {
    wfo,
    eventid,
    vtec_year: Number(day.slice(0, 4)),
    product_id: `${(day + from).replace(/\D/g, '')}-K${wfo}-WFUS00-TOR${wfo}`,
    polygon_begin: `${day}T${from}:00Z`,
    polygon_end: `${day}T${until}:00Z`,
    expire: `${day}T${until}:00Z`,
    ...(tag && { is_pds: true, is_emergency: tag === 'emergency' }),
  };
  return warningFeature(properties, `${corners};${corners.split(';')[0]}`);
}

/** The warnings of the showcase whose search starts at this time. Another tornado of that day gets none. */
export function showcaseWarnings(searchStartMs: number): WarningFeature[] {
  return Object.entries(SHOWCASES)
    .filter(([touchdown]) => Date.parse(touchdown) - SEARCH_MARGIN_MS === searchStartMs)
    .flatMap(([touchdown, warnings]) => warnings.map(warning => toFeature(warning, touchdown.slice(0, 10))));
}
