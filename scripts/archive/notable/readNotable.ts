import type { InferOutput } from 'valibot';
import type { TornadoEvent } from '../../../src/utils/tornadoes/tornado';
import type { OutbreakDefinition } from '../describe/outbreaks';
import { pointAt, pointOrNull } from '../importers/measures';
import { readTable } from '../table/readTable';
import { readSourceFile } from '../table/sourceFile';
import type { Tally } from '../Tally';
import { NOTABLE_FILES } from './notableFiles';
import { outbreakRow, shapeRow, tornadoRow } from './notableRows';

export interface NotableTable {
  tornadoes: TornadoEvent[];
  outbreaks: OutbreakDefinition[];
}

function toTornado(
  row: InferOutput<typeof tornadoRow>,
  allShapes: InferOutput<typeof shapeRow>[],
): TornadoEvent {
  const shapes = allShapes.filter(shape => shape.id === row.id);
  const bands = shapes.flatMap(({ level, band }) => (band === null ? [] : { level, area: band }));
  return {
    id: row.id,
    name: row.name,
    nearPlace: row.near,
    country: row.country,
    timeZone: row.zone,
    startTimeMs: row.start,
    isTimeKnown: !row.caveats.includes('time-unknown'),
    endTimeMs: row.end,
    rating: row.rating,
    isRatingEstimated: row.caveats.includes('rating-estimated'),
    start: pointAt(row.startLat, row.startLon),
    isStartEstimated: row.caveats.includes('start-estimated'),
    end: pointOrNull(row.endLat, row.endLon),
    isEndEstimated: row.caveats.includes('end-estimated'),
    lengthKm: row.lengthKm,
    widthM: row.widthM,
    fatalities: row.deaths,
    injuries: row.injuries,
    propertyLoss: row.lossDollars,
    source: row.source,
    isPreliminary: row.caveats.includes('preliminary'),
    outbreakId: row.outbreak,
    trackQuality: shapes[0]?.quality ?? 'endpoints',
    trackGeo: shapes[0]?.track ?? null,
    footprintGeo: bands.length > 0 ? bands : null,
    shapeSource: shapes[0]?.source ?? null,
    downloaded: false,
  };
}

function toOutbreak(row: InferOutput<typeof outbreakRow>): OutbreakDefinition {
  return {
    id: row.id,
    name: row.name,
    fromMs: row.from,
    toMs: row.to,
    regions: row.regions,
    totals: {
      startDate: row.firstDay,
      endDate: row.lastDay,
      countries: row.countries,
      tornadoCount: row.tornadoes,
      fatalities: row.deaths,
      injuries: row.injuries,
      topRating: row.topRating,
    },
  };
}

/** The committed table, which names tornadoes and outbreaks and stands in for a source that cannot be had. */
export function readNotable(tally: Tally): NotableTable {
  const shapes = readTable(readSourceFile(NOTABLE_FILES.shapes), shapeRow, tally);
  return {
    tornadoes: [NOTABLE_FILES.tornadoes, NOTABLE_FILES.ntpTornadoes]
      .flatMap(path => readTable(readSourceFile(path), tornadoRow, tally))
      .map(row => toTornado(row, shapes)),
    outbreaks: readTable(readSourceFile(NOTABLE_FILES.outbreaks), outbreakRow, tally).map(toOutbreak),
  };
}
