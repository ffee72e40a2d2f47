import * as v from 'valibot';
import { withQuery } from '../../../src/api/transport/withQuery';
import { readSurveyPage } from './surveyPage';

const WHOLE_LAYER = {
  where: '1=1',
  outSR: 4326,
  orderByFields: 'objectid',
  resultRecordCount: 2000,
  f: 'geojson',
};

/** Every feature of an ArcGIS layer, fetched page by page from its query address. */
export async function downloadFeatures(
  getText: (url: string) => Promise<string>,
  address: string,
  parameters: Record<string, string | number>,
): Promise<unknown[]> {
  const features: unknown[] = [];
  for (;;) {
    const url = withQuery(address, { ...WHOLE_LAYER, ...parameters, resultOffset: features.length });
    const page = readSurveyPage({ name: address, text: await getText(url) }, v.unknown());
    features.push(...page.features);
    if (!page.hasMore) return features;
    if (page.features.length === 0) throw new Error(`${address}: a page came back empty`);
  }
}
