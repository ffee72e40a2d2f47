import Papa from 'papaparse';
import type { InferOutput } from 'valibot';
import { simplifyLine } from '../../../src/utils/geo/simplifyLine';
import { ratingLevel } from '../../../src/utils/tornadoes/rating';
import type { Outbreak, TornadoEvent } from '../../../src/utils/tornadoes/tornado';
import type { Catalogue } from '../catalogue/encodeCatalogue';
import type { OutbreakDefinition } from '../describe/outbreaks';
import { simplifyFootprint } from '../surveys/simplifyFootprint';
import { NOTABLE_FILES } from './notableFiles';
import { CAVEATS, type outbreakRow, type shapeRow, type tornadoRow } from './notableRows';

const MIN_LEVEL = { US: 4, CA: 3 };

/** Their shapes are kept: three surveyed tracks, and a centerline of each kind. */
const SHOWCASES = {
  moore: 'us-20130520-1956-3528n9763w',
  mayfield: 'us-20211211-0254-3648n8914w',
  tuscaloosa: 'us-20110427-2143-3303n8794w',
  hackleburg: 'us-20110427-2005-3410n8815w',
  udall: 'us-19550526-0400-3688n9715w',
};

/** Metres of error for each kilometre of path, since a longer path is seen from further away. */
const TOLERANCE_M_PER_KM = 0.7;

type Cells<Schema extends typeof tornadoRow | typeof shapeRow | typeof outbreakRow> = Record<
  keyof InferOutput<Schema>,
  string | number | null | undefined
>;

const toMinute = (timeMs: number): string => `${new Date(timeMs).toISOString().slice(0, 16)}Z`;

/** To about a metre. */
const shapeText = (shape: unknown): string =>
  JSON.stringify(shape, (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(5)) : value,
  );

function tornadoCells(event: TornadoEvent): Cells<typeof tornadoRow> {
  const holds = {
    'time-unknown': !event.isTimeKnown,
    'rating-estimated': event.isRatingEstimated,
    'start-estimated': event.isStartEstimated,
    'end-estimated': event.isEndEstimated,
    preliminary: event.isPreliminary,
  };
  return {
    id: event.id,
    name: event.name,
    near: event.nearPlace,
    country: event.country,
    zone: event.timeZone,
    start: toMinute(event.startTimeMs),
    end: event.endTimeMs && toMinute(event.endTimeMs),
    rating: event.rating,
    startLat: event.start.lat,
    startLon: event.start.lon,
    endLat: event.end?.lat,
    endLon: event.end?.lon,
    lengthKm: event.lengthKm,
    widthM: event.widthM,
    deaths: event.fatalities,
    injuries: event.injuries,
    lossDollars: event.propertyLoss,
    source: event.source,
    outbreak: event.outbreakId,
    caveats: CAVEATS.filter(caveat => holds[caveat]).join(' '),
  };
}

function shapeCells(event: TornadoEvent): Cells<typeof shapeRow>[] {
  const toleranceM = TOLERANCE_M_PER_KM * (event.lengthKm ?? 0);
  const blank = {
    id: event.id,
    quality: event.trackQuality,
    source: event.shapeSource,
    level: null,
    track: null,
    band: null,
  };
  return [
    { ...blank, track: event.trackGeo && shapeText(simplifyLine(event.trackGeo, toleranceM)) },
    ...simplifyFootprint(event.footprintGeo ?? [], toleranceM).map(({ level, area }) => ({
      ...blank,
      level,
      band: shapeText(area),
    })),
  ];
}

function outbreakCells(definition: OutbreakDefinition, counted: Outbreak[]): Cells<typeof outbreakRow> {
  const totals = counted.find(({ id }) => id === definition.id) ?? definition.totals;
  return {
    id: definition.id,
    name: definition.name,
    from: toMinute(definition.fromMs),
    to: toMinute(definition.toMs),
    regions: definition.regions.join(' '),
    firstDay: totals.startDate,
    lastDay: totals.endDate,
    countries: totals.countries.join(' '),
    tornadoes: totals.tornadoCount,
    deaths: totals.fatalities,
    injuries: totals.injuries,
    topRating: totals.topRating,
  };
}

/** The text of each of the notable table's files, by path, as cut from a complete archive. */
export function notableTexts(archive: Catalogue, definitions: OutbreakDefinition[]): Record<string, string> {
  const toCsv = (rows: object[]): string => `${Papa.unparse(rows, { newline: '\n' })}\n`;
  const notable = archive.events.filter(
    ({ name, rating, country }) => name !== null || (ratingLevel(rating) ?? 0) >= MIN_LEVEL[country],
  );
  const showcases = notable.filter(({ id }) => Object.values(SHOWCASES).includes(id));
  return {
    [NOTABLE_FILES.tornadoes]: toCsv(notable.filter(({ source }) => source !== 'ntp').map(tornadoCells)),
    [NOTABLE_FILES.ntpTornadoes]: toCsv(notable.filter(({ source }) => source === 'ntp').map(tornadoCells)),
    [NOTABLE_FILES.shapes]: toCsv(showcases.flatMap(shapeCells)),
    [NOTABLE_FILES.outbreaks]: toCsv(definitions.map(each => outbreakCells(each, archive.outbreaks))),
  };
}
