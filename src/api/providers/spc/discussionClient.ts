import * as v from 'valibot';
import { reflow } from '../../../utils/alerts/reflow';
import type { ForecastDiscussion } from '../../../utils/outlooks/forecastDiscussion';
import type { OutlookDay } from '../../../utils/outlooks/outlook';
import type { Transport } from '../../transport/transport';
import { NWS_ORIGIN } from '../nws/nwsRequest';
import { fetchSpcFile } from './spcSite';

const listSchema = v.object({ '@graph': v.tuple([v.object({ id: v.string() })]) });
const productSchema = v.object({ productText: v.string() });

/** "...SUMMARY...", which may be wrapped over several lines, or the line that opens the earlier text. */
const HEADING = /^(\.\.\.(?:.|\n(?! *\n))+?\.\.\.|\.PREV DISCUSSION.*?) *$/m;

export function parseDiscussion(productText: string, day: OutlookDay): ForecastDiscussion {
  const text = productText.replace(/\r/g, '');
  const start = text.indexOf(`Day ${day} Convective Outlook`);
  const period = /^Valid (\d{6}Z - \d{6}Z)/m.exec(text)?.[1];
  if (start < 0 || period === undefined) throw new RangeError(`Not a Day ${day} discussion`);
  const [shown = ''] = text.slice(start).split('$$');
  // Splitting on a capture group puts the headings at the odd positions.
  const paragraphs = shown
    .split(HEADING)
    .flatMap((part, index): ForecastDiscussion['paragraphs'] =>
      index % 2 === 1
        ? [{ role: 'heading', text: part.replace(/^\.+|\.+$/g, '').replace(/\s+/g, ' ') }]
        : reflow(part).map(paragraph => ({ role: 'body', text: paragraph })),
    );
  return { period, paragraphs };
}

async function fetchFromNws(transport: Transport, day: OutlookDay): Promise<string> {
  const list = await transport.json(`${NWS_ORIGIN}/products/types/SWO/locations/DY${day}`, listSchema);
  const address = `${NWS_ORIGIN}/products/${encodeURIComponent(list['@graph'][0].id)}`;
  return (await transport.json(address, productSchema)).productText;
}

export async function fetchDiscussion(transport: Transport, day: OutlookDay): Promise<ForecastDiscussion> {
  try {
    return parseDiscussion(await fetchFromNws(transport, day), day);
  } catch {
    return parseDiscussion(await fetchSpcFile(transport, `products/outlook/day${day}otlk.txt`), day);
  }
}
