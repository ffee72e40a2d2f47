import * as v from 'valibot';
import { areaSchema, instantSchema } from '../wireSchemas';

const warningCodes = { phenomena: v.picklist(['TO', 'SV']), significance: v.literal('W') };

const anyHazardSchema = v.looseObject({
  properties: v.looseObject({ phenomena: v.string(), significance: v.string() }),
});

const rowSchema = v.pipe(
  v.object({
    geometry: areaSchema,
    properties: v.object({
      ...warningCodes,
      wfo: v.string(),
      vtec_year: v.number(),
      eventid: v.number(),
      product_id: v.nullable(v.string()),
      polygon_begin: instantSchema,
      polygon_end: instantSchema,
      expire: instantSchema,
      is_pds: v.nullish(v.boolean()),
      is_emergency: v.nullish(v.boolean()),
      damagetag: v.nullish(v.string()),
    }),
  }),
  v.transform(({ geometry, properties }) => ({ ...properties, area: geometry })),
);

/** One version of a tornado or severe thunderstorm warning, as the archive files it. */
export type PolygonRow = v.InferOutput<typeof rowSchema>;

/** Floods and other hazards come along, and are dropped unread. A damaged warning fails the whole reply. */
export const polygonRowsSchema: v.GenericSchema<unknown, PolygonRow[]> = v.pipe(
  v.object({ features: v.array(anyHazardSchema) }),
  v.transform(({ features }): unknown =>
    features.filter(row => v.is(v.object(warningCodes), row.properties)),
  ),
  v.array(rowSchema),
);
