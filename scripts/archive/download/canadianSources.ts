import Papa from 'papaparse';
import * as v from 'valibot';
import { withQuery } from '../../../src/api/transport/withQuery';
import { readEccc } from '../importers/eccc';
import { NTP_TORNADO_TYPES, readNtp, type NtpColumn } from '../importers/ntp';
import { MIRROR_FOLDERS } from '../mirror';
import { downloadFeatures } from '../surveys/downloadFeatures';
import type { DownloadCache } from './downloadCache';
import type { Download } from './downloader';

const ECCC_DATASET = 'canadian-national-tornado-database-verified-events-1980-2009-public';
const ECCC_URL = withQuery('https://data-donnees.az.ec.gc.ca/api/file', {
  path: `/weather/products/${ECCC_DATASET}/${ECCC_DATASET}-gis-en/GIS_CAN_VerifiedTornadoes_1980-2009.csv`,
});
const ECCC_PATH = `${MIRROR_FOLDERS.eccc}/events-1980-2009.csv.gz`;

const NTP_URL =
  'https://services.arcgis.com/rGKxabTU9mcXMw7k/arcgis/rest/services/NTP_Event_Summaries_stakeholder/FeatureServer/0/query';
const NTP_PATH = `${MIRROR_FOLDERS.ntp}/event-summaries.csv.gz`;
const NTP_QUERY = {
  where: `event_type IN (${NTP_TORNADO_TYPES.map(type => `'${type}'`).join(',')})`,
  outFields: '*',
  resultRecordCount: 1000,
  f: 'json',
};

/** The service's field for each column of the project's own CSV export. */
const NTP_FIELDS: Record<NtpColumn, string> = {
  'Event Type': 'event_type',
  'Event Name': 'event_name',
  Province: 'province',
  Year: 'Year',
  Month: 'month',
  Day: 'day',
  'Time (Local)': 'time',
  'Time (UTC)': 'timeUTC',
  'Local Time Zone': 'timezone',
  Damage: 'damage',
  'Track Length (km)': 'track_length',
  'Maximum Path Width (m)': 'max_path_width',
  'Mean Motion (from)': 'mean_motion_from',
  Fatalities: 'fatalities_text',
  Injuries: 'injuries',
  x: 'x',
  y: 'y',
};

const fields = v.record(v.string(), v.unknown());
const ntpFeatures = v.array(v.object({ attributes: fields, geometry: v.nullish(fields) }));

export async function downloadEccc(download: Download, cache: DownloadCache): Promise<void> {
  if (cache.isFresh(ECCC_PATH)) return;
  const text = (await download(ECCC_URL)).toString('latin1');
  cache.save(ECCC_PATH, { name: ECCC_URL, text }, readEccc);
}

export async function downloadNtp(download: Download, cache: DownloadCache): Promise<void> {
  if (cache.isFresh(NTP_PATH)) return;
  const features = await downloadFeatures(url => download(url).then(String), NTP_URL, NTP_QUERY);
  const rows = v
    .parse(ntpFeatures, features)
    .map(({ attributes, geometry }) => ({ ...attributes, ...geometry }));
  // A field that the service has dropped must show as a missing column, not as a blank one.
  const columns = Object.entries(NTP_FIELDS).filter(([, field]) => rows.some(row => field in row));
  const text = Papa.unparse({
    fields: columns.map(([column]) => column),
    data: rows.map(row => columns.map(([, field]) => row[field])),
  });
  cache.save(NTP_PATH, { name: NTP_URL, text }, readNtp);
}
