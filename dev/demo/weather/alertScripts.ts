export interface AlertScript {
  event: string;
  /** The U.S. word and the Canadian colour. */
  severity: [string, string];
  coversPlace: boolean;
  /** Issue and end, in minutes from the start of the scenario. */
  minutes: [number, number];
  /** East and north of the place. */
  cornersKm: [number, number][];
  areas: string[];
  description: string;
  instruction: string | null;
  parameters?: Record<string, string[]>;
}

const DEMO_NOTE = 'This is demo data. No agency issued this alert.';

const paragraphs = (...texts: string[]): string => [...texts, DEMO_NOTE].join('\n\n');

// prettier-ignore
const WHOLE_REGION: AlertScript['cornersKm'] = [[-70, -55], [45, -55], [80, 60], [-35, 60]];

const SHELTER =
  'TAKE COVER NOW! Go to a basement or an inner room on the lowest\nfloor. Keep away from windows, and leave any mobile home or vehicle\nfor the nearest sturdy building.';

// prettier-ignore
export const ALERT_SCRIPTS: AlertScript[] = [
  {
    event: 'Tornado Warning',
    severity: ['Extreme', 'red'],
    coversPlace: true,
    minutes: [-11, 33],
    cornersKm: [[-15, -3], [-10, -12], [20, -1], [11, 16]],
    areas: ['Demo County', 'Sample County'],
    description: paragraphs(
      '* A large and extremely dangerous tornado was on the ground 7 miles\nsouthwest of town, moving northeast at 25 mph.',
      'This is a PARTICULARLY DANGEROUS SITUATION.',
      'HAZARD...Damaging tornado.',
      'SOURCE...Storm spotters.',
      'IMPACT...Flying debris can kill anyone caught outside. Homes in the\npath may be destroyed.',
    ),
    instruction: SHELTER,
    parameters: { tornadoDetection: ['OBSERVED'], tornadoDamageThreat: ['CONSIDERABLE'] },
  },
  {
    event: 'Tornado Watch',
    severity: ['Extreme', 'orange'],
    coversPlace: true,
    minutes: [-200, 258],
    cornersKm: WHOLE_REGION,
    areas: ['Demo County', 'Sample County', 'Example County', 'Model County', 'Trial County'],
    description: paragraphs(
      'Conditions favor supercells with tornadoes, very large hail and\ndamaging gusts. Know where you will shelter if a warning is issued.',
    ),
    instruction: null,
  },
  {
    event: 'Wind Advisory',
    severity: ['Minor', 'yellow'],
    coversPlace: true,
    minutes: [-400, 138],
    cornersKm: WHOLE_REGION,
    areas: ['Demo County', 'Example County'],
    description: paragraphs(
      '* WHAT...South winds of 25 to 35 mph, with gusts up to 50 mph.',
      '* IMPACTS...Loose objects will blow about, and some tree limbs may\ncome down.',
    ),
    instruction: 'Tie down outdoor objects, and take care when driving a tall vehicle.',
  },
  {
    event: 'Tornado Warning',
    severity: ['Extreme', 'red'],
    coversPlace: false,
    minutes: [-22, 18],
    cornersKm: [[-36, 16], [-30, 9], [-4, 23], [-14, 37]],
    areas: ['Example County'],
    description: paragraphs(
      '* A severe thunderstorm with strong rotation was moving northeast at\n30 mph.',
      'HAZARD...Tornado.',
      'SOURCE...Radar.',
    ),
    instruction: SHELTER,
    parameters: { tornadoDetection: ['RADAR INDICATED'] },
  },
  {
    event: 'Severe Thunderstorm Warning',
    severity: ['Severe', 'orange'],
    coversPlace: false,
    minutes: [-6, 54],
    cornersKm: [[-52, -36], [-42, -56], [-2, -42], [-18, -17]],
    areas: ['Model County', 'Trial County'],
    description: paragraphs('HAZARD...Golf ball size hail and gusts of 70 mph.', 'SOURCE...Radar.'),
    instruction: 'Go indoors and keep away from windows.',
    parameters: { tornadoDetection: ['POSSIBLE'] },
  },
];
