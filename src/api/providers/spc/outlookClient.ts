import type { Outlook, OutlookProduct } from '../../../utils/outlooks/outlook';
import { utcDigits } from '../../../utils/time/utcText';
import type { Transport } from '../../transport/transport';
import { readOutlookFeatures, toOutlook, type OutlookFeature } from './parseOutlook';
import { fetchSpcFile, mapServiceAddress } from './spcSite';

/** `serviceOffset` counts from the map service's categorical layer for the day. */
const LAYERS: Record<OutlookProduct['layer'], { file: string; serviceOffset: number }> = {
  categorical: { file: 'cat', serviceOffset: 0 },
  tornado: { file: 'torn', serviceOffset: 2 },
  hail: { file: 'hail', serviceOffset: 4 },
  wind: { file: 'wind', serviceOffset: 6 },
  anySevere: { file: 'prob', serviceOffset: 2 },
};
const CATEGORICAL_SERVICE_ID = { 1: 1, 2: 9, 3: 17 };

type Features = Promise<OutlookFeature[]>;

const siteFeatures = (transport: Transport, name: string): Features =>
  fetchSpcFile(transport, `products/outlook/${name}.nolyr.geojson`).then(readOutlookFeatures);

/** The chances stand without the hatching, so its loss is no failure. */
async function withIntensity(chances: Features, intensity: Features): Features {
  return (await Promise.all([chances, intensity.catch(() => [])])).flat();
}

function fromSite(transport: Transport, { day, layer }: OutlookProduct): Features {
  const features = siteFeatures(transport, `day${day}otlk_${LAYERS[layer].file}`);
  return layer === 'anySevere'
    ? withIntensity(features, siteFeatures(transport, 'day3otlk_cigprob'))
    : features;
}

function fromMapService(transport: Transport, { day, layer }: OutlookProduct): Features {
  const query = (layerId: number): Features =>
    transport.text(mapServiceAddress('SPC_wx_outlks', layerId, 'geojson')).then(readOutlookFeatures);
  const id = CATEGORICAL_SERVICE_ID[day] + LAYERS[layer].serviceOffset;
  return layer === 'categorical' ? query(id) : withIntensity(query(id), query(id - 1));
}

export async function fetchOutlook(transport: Transport, product: OutlookProduct): Promise<Outlook> {
  try {
    return toOutlook(product, await fromSite(transport, product));
  } catch {
    return toOutlook(product, await fromMapService(transport, product));
  }
}

/** The 0100 UTC issue of Day 1. It holds until 12 UTC, but leaves the site's front page at about 06. */
export async function fetchOvernightOutlook(
  transport: Transport,
  layer: OutlookProduct['layer'],
  nowMs: number,
): Promise<Outlook> {
  const day = utcDigits(nowMs).slice(0, 8);
  const name = `archive/${day.slice(0, 4)}/day1otlk_${day}_0100_${LAYERS[layer].file}`;
  return toOutlook({ day: 1, layer }, await siteFeatures(transport, name));
}
