import { OTHER_SURVEYS } from './surveyFacts';

const SERVICE =
  'https://services.dat.noaa.gov/arcgis/rest/services/nws_damageassessmenttoolkit/DamageViewer/FeatureServer';

/** The lines and the polygons of the NWS Damage Assessment Toolkit, each with its file in a mirror. */
export const SURVEY_LAYERS = [
  {
    path: 'recorded/dat/lines.geojson.gz',
    address: `${SERVICE}/1/query`,
    parameters: { outFields: 'objectid,efscale,stormdate,starttime', geometryPrecision: 6 },
  },
  {
    path: 'recorded/dat/polygons.geojson.gz',
    address: `${SERVICE}/2/query`,
    // Naming a field that the layer lacks, such as `starttime`, fails the query.
    parameters: { outFields: 'objectid,efscale,stormdate', geometryPrecision: 6 },
  },
];

/** Only a mirror has these. */
export const MIRROR_OTHER_SURVEY_FILES = Object.keys(OTHER_SURVEYS).map(
  name => `recorded/dat/other-surveys/${name}`,
);
