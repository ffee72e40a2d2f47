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
 * The main National Weather Service warnings for Moore 2013 and Mayfield 2021, by touchdown time, as
 * the Iowa Environmental Mesonet has them. Times are UTC. Updates and lesser corners are left out.
 */
const SHOWCASES: Record<string, Warning[]> = {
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
