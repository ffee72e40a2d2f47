import * as v from 'valibot';
import {
  INTENSITIES,
  RISK_CATEGORIES,
  type Outlook,
  type OutlookLevel,
  type OutlookProduct,
} from '../../../utils/outlooks/outlook';
import { areaSchema, instantSchema } from '../wireSchemas';

const stamp = v.pipe(
  v.string(),
  v.transform((digits): unknown => digits.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5:00Z')),
  instantSchema,
);
const color = v.fallback(v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i)), '#888888');

/** The site writes the keys in capitals, and the map service in lower case. */
const properties = v.pipe(
  v.record(v.pipe(v.string(), v.toLowerCase()), v.unknown()),
  v.object({
    label: v.nullable(v.string(), ''),
    fill: color,
    stroke: color,
    issue: stamp,
    valid: stamp,
    expire: stamp,
  }),
);

/** An outlook with no area still has one feature, which carries its times. */
const noArea = v.pipe(
  v.nullable(v.object({ type: v.literal('GeometryCollection'), geometries: v.optional(v.strictTuple([])) })),
  v.transform(() => []),
);

const fileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ features: v.array(v.object({ properties, geometry: v.union([areaSchema, noArea]) })) }),
);

export type OutlookFeature = v.InferOutput<typeof fileSchema>['features'][number];

export function readOutlookFeatures(text: string): OutlookFeature[] {
  return v.parse(fileSchema, text).features;
}

/** By label, since the numeric `DN` of an intensity area repeats that of a probability. */
function levelOf(label: string): OutlookLevel {
  const category = RISK_CATEGORIES.find(name => name === label);
  if (category) return { kind: 'category', category };
  const intensity = INTENSITIES.find(name => name === label);
  if (intensity) return { kind: 'intensity', intensity };
  const percent = Math.round(Number(label) * 100);
  if (percent > 0 && percent <= 100) return { kind: 'probability', percent };
  // Leaving the area out would tell those inside it that they have no risk.
  throw new RangeError(`Unknown outlook level "${label}"`);
}

/** Intensities rank above every percentage, so that they are drawn on top. */
function rankOf(level: OutlookLevel): number {
  if (level.kind === 'category') return RISK_CATEGORIES.indexOf(level.category);
  return level.kind === 'probability' ? level.percent : 101 + INTENSITIES.indexOf(level.intensity);
}

/** The first feature dates the outlook. Intensity areas can come from another file, left over from another issue. */
export function toOutlook(product: OutlookProduct, features: OutlookFeature[]): Outlook {
  const times = features[0]?.properties;
  if (times === undefined) throw new RangeError('The outlook has no features');
  const areas = features
    .filter(({ properties: { valid }, geometry }) => geometry.length > 0 && valid === times.valid)
    .map(({ properties: { label, fill, stroke }, geometry }) => ({
      ...levelOf(label),
      area: geometry,
      fill,
      stroke,
    }))
    .sort((a, b) => rankOf(a) - rankOf(b));
  return { ...product, issuedAtMs: times.issue, validFromMs: times.valid, validToMs: times.expire, areas };
}
