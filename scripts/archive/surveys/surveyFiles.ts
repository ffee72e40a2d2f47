import * as v from 'valibot';
import { withQuery } from '../../../src/api/transport/withQuery';
import { OTHER_SURVEYS } from './surveyFacts';
import { readSurveyPage } from './surveyPage';
import type { SurveyFile } from './surveyShape';

export const MIRROR_SURVEY_FILES = ['recorded/dat/lines.geojson.gz', 'recorded/dat/polygons.geojson.gz'];

export const MIRROR_OTHER_SURVEY_FILES = Object.keys(OTHER_SURVEYS).map(
  name => `recorded/dat/other-surveys/${name}`,
);

const SERVICE =
  'https://services.dat.noaa.gov/arcgis/rest/services/nws_damageassessmenttoolkit/DamageViewer/FeatureServer';

/** Naming a field that a layer lacks fails the query. */
const LAYERS = [
  { layer: 1, outFields: 'objectid,efscale,stormdate,starttime' },
  { layer: 2, outFields: 'objectid,efscale,stormdate' },
];

const PAGE_SIZE = 2000;

/** Every line and polygon of the NWS Damage Assessment Toolkit, a file to a page. */
export async function downloadSurveyFiles(getText: (url: string) => Promise<string>): Promise<SurveyFile[]> {
  const files: SurveyFile[] = [];
  for (const { layer, outFields } of LAYERS) {
    for (let offset = 0, hasMore = true; hasMore;) {
      const name = withQuery(`${SERVICE}/${layer}/query`, {
        where: '1=1',
        outFields,
        outSR: 4326,
        geometryPrecision: 6,
        orderByFields: 'objectid',
        resultOffset: offset,
        resultRecordCount: PAGE_SIZE,
        f: 'geojson',
      });
      const file = { name, text: await getText(name) };
      const page = readSurveyPage(file, v.unknown());
      if (page.hasMore && page.features.length === 0) throw new Error(`${name}: a page came back empty`);
      files.push(file);
      offset += page.features.length;
      hasMore = page.hasMore;
    }
  }
  return files;
}
