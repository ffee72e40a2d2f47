import * as v from 'valibot';
import { placeLabel } from '../../utils/places/place';
import { placeSchema } from '../../utils/places/placeSchema';
import { zoneSpansAhead } from '../../utils/time/zoneSpans';
import { TEMP_UNITS, unitsForRegion, WIND_UNITS } from '../../utils/units/units';
import type { SharedFiles } from './glanceHost';

export const CONTEXT_FILE = 'context.json';
const VERSION = 1;

const contextSchema = v.object({
  activePlace: v.nullable(placeSchema),
  savedPlaces: v.array(placeSchema),
  units: v.object({ tempUnit: v.picklist(TEMP_UNITS), windUnit: v.picklist(WIND_UNITS) }),
  uses24HourClock: v.boolean(),
  zoneSpans: v.array(
    v.object({
      timeZone: v.string(),
      fromMs: v.number(),
      toMs: v.number(),
      offsetMs: v.number(),
      abbreviation: v.string(),
    }),
  ),
});

const fileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ ...contextSchema.entries, version: v.literal(VERSION) }),
);

/** The user's choices, as the app last wrote them down for the widgets, the watch and Siri. */
export type SharedContext = v.InferOutput<typeof contextSchema>;

/** A line of a widget's place picker. This is all of the file that native code reads. */
export interface PlaceOption {
  id: string;
  label: string;
}

const BEFORE_FIRST_RUN: SharedContext = {
  activePlace: null,
  savedPlaces: [],
  units: unitsForRegion('US'),
  uses24HourClock: false,
  zoneSpans: [],
};

export function writeSharedContext(
  files: SharedFiles,
  choices: Omit<SharedContext, 'zoneSpans'>,
  nowMs: number,
): Promise<void> {
  const { activePlace, savedPlaces } = choices;
  const placeOptions = savedPlaces.map<PlaceOption>(place => ({ id: place.id, label: placeLabel(place) }));
  const zones = new Set([activePlace, ...savedPlaces].flatMap(place => place?.timeZone ?? []));
  const zoneSpans = [...zones].flatMap(zone => zoneSpansAhead(zone, nowMs));
  return files.writeShared(
    CONTEXT_FILE,
    JSON.stringify({ version: VERSION, ...choices, placeOptions, zoneSpans }),
  );
}

export async function readSharedContext(files: SharedFiles): Promise<SharedContext> {
  const { success, output } = v.safeParse(fileSchema, await files.readShared(CONTEXT_FILE));
  return success ? output : BEFORE_FIRST_RUN;
}
