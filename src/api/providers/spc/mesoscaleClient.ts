import * as v from 'valibot';
import { reflow } from '../../../utils/alerts/reflow';
import type { MesoscaleDiscussion } from '../../../utils/outlooks/mesoscaleDiscussion';
import { nextClockTimeMs } from '../../../utils/outlooks/stormDay';
import type { Transport } from '../../transport/transport';
import { areaSchema, instantSchema, wordsOrNull } from '../wireSchemas';
import { fetchSpcFile, mapServiceAddress } from './spcSite';

const MESONET_ADDRESS = 'https://mesonet.agron.iastate.edu/api/1/nws/spc_mcd.geojson?hours=6';

const digitsIn = (pattern: RegExp): v.GenericSchema<unknown, string> =>
  v.pipe(
    v.string(),
    v.transform(text => pattern.exec(text)?.[1] ?? ''),
    v.nonEmpty(),
  );

/** With no discussion out, the service still sends one feature: a speck in Kansas. */
const placeholder = v.pipe(
  v.object({ attributes: v.object({ name: v.literal('NoArea') }) }),
  v.transform(() => []),
);

const serviceFeature = v.pipe(
  v.object({
    attributes: v.object({
      name: digitsIn(/^MD (\d+)/),
      folderpath: digitsIn(/Till (\d{4}) UTC/),
      idp_filedate: v.pipe(v.number(), v.safeInteger()),
    }),
    geometry: v.pipe(
      v.object({ rings: v.unknown() }),
      v.transform(({ rings }): unknown => ({ type: 'Polygon', coordinates: rings })),
      areaSchema,
    ),
  }),
  v.transform(({ attributes, geometry }) => ({
    number: Number(attributes.name),
    issuedAtMs: attributes.idp_filedate,
    expiresAtMs: nextClockTimeMs(attributes.idp_filedate, attributes.folderpath),
    area: geometry,
    concerning: null,
    text: null,
  })),
);

const mesonetFeature = v.pipe(
  v.object({
    properties: v.object({
      num: v.number(),
      issue: instantSchema,
      expire: instantSchema,
      concerning: wordsOrNull,
    }),
    geometry: areaSchema,
  }),
  v.transform(({ properties: { num, issue, expire, concerning }, geometry }) => ({
    number: num,
    issuedAtMs: issue,
    expiresAtMs: expire,
    area: geometry,
    concerning,
    text: null,
  })),
);

const serviceSchema = v.object({ features: v.array(v.union([placeholder, serviceFeature])) });
const mesonetSchema = v.object({ features: v.array(mesonetFeature) });

/** The areas and times, without the texts. Some may have expired. */
export async function fetchMesoscaleAreas(transport: Transport): Promise<MesoscaleDiscussion[]> {
  try {
    const address = mapServiceAddress('spc_mesoscale_discussion', 0, 'json');
    return (await transport.json(address, serviceSchema)).features.flat();
  } catch {
    return (await transport.json(MESONET_ADDRESS, mesonetSchema)).features;
  }
}

export type MesoscaleText = Pick<MesoscaleDiscussion, 'concerning' | 'text'>;

export async function fetchMesoscaleText(transport: Transport, number: number): Promise<MesoscaleText> {
  const file = await fetchSpcFile(transport, `products/md/md${String(number).padStart(4, '0')}.txt`);
  const concerning = /^ *Concerning\.\.\.(.+)/m.exec(file)?.[1];
  if (concerning === undefined) throw new RangeError('Not a mesoscale discussion');
  const body = file.replace(/^[^]*?(?=Mesoscale Discussion \d)|(\.\.\.Please see|ATTN\.\.\.)[^]*/g, '');
  return { concerning: concerning.replace(/[.\s]+$/, ''), text: reflow(body).join('\n\n') };
}
