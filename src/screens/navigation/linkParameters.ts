import * as v from 'valibot';
import { OUTLOOK_DAYS, OUTLOOK_LAYERS } from '../../utils/outlooks/outlook';
import { COUNTRIES } from '../../utils/places/place';
import { MATCH_ORDERS } from '../../utils/tornadoes/matchOrder';
import { RATING_LEVELS } from '../../utils/tornadoes/rating';
import { SEARCH_RADIUS_KM } from '../../utils/tornadoes/searchRadius';

const text = v.pipe(v.string(), v.trim());
const word = v.pipe(text, v.toLowerCase());
const number = v.pipe(text, v.nonEmpty(), v.transform(Number), v.finite());
const between = (min: number, max: number): v.GenericSchema<string, number> =>
  v.pipe(number, v.minValue(min), v.maxValue(max));
const level = v.pipe(
  text,
  v.transform(rating => rating.replace(/^E?F/i, '')),
  number,
  v.picklist(RATING_LEVELS),
);
const day = v.pipe(
  text,
  v.isoDate(),
  v.check(isoDay => new Date(isoDay).toJSON()?.startsWith(isoDay)),
);

const schema = v.partial(
  v.object({
    id: text,
    warningId: text,
    question: word,
    lat: between(-90, 90),
    lon: between(-180, 180),
    day: v.pipe(number, v.picklist(OUTLOOK_DAYS)),
    layer: v.pipe(word, v.picklist(OUTLOOK_LAYERS)),
    radius: v.union([v.pipe(word, v.literal('all')), between(SEARCH_RADIUS_KM.min, SEARCH_RADIUS_KM.max)]),
    from: day,
    to: day,
    min: level,
    max: level,
    country: v.pipe(text, v.toUpperCase(), v.picklist(COUNTRIES)),
    outbreak: word,
    sort: v.pipe(word, v.picklist(MATCH_ORDERS)),
    view: v.pipe(word, v.picklist(['list', 'story'])),
    mode: v.pipe(word, v.picklist(['2d', '3d'])),
    t: between(0, 1),
  }),
);

/** Every parameter that a link can carry. A name means the same on each path. */
export type LinkParameters = v.InferOutput<typeof schema>;

export type LinkProblem =
  'unknown' | 'tooLong' | 'halfPoint' | 'datesReversed' | 'ratingsReversed' | keyof LinkParameters;

/** Types a link's parameters and drops unknown ones, or names what is wrong with them. */
export function readLinkParameters(raw: object): LinkParameters | LinkProblem {
  const result = v.safeParse(schema, raw);
  if (!result.success) return result.issues[0].path?.[0].key as keyof LinkParameters;
  const { lat, lon, from, to, min, max } = result.output;
  if ((lat === undefined) !== (lon === undefined)) return 'halfPoint';
  if (from !== undefined && to !== undefined && from > to) return 'datesReversed';
  if (min !== undefined && max !== undefined && min > max) return 'ratingsReversed';
  return result.output;
}
