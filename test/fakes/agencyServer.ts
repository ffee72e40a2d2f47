import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { basename } from 'node:path';
import Papa from 'papaparse';
import { findMirrorFiles } from '../../scripts/archive/mirror';
import { readSourceFile } from '../../scripts/archive/table/sourceFile';

const numberOrNull = text => (text === '' ? null : Number(text));

const toNtpFeature = row => ({
  attributes: {
    objectid: Number(row.ObjectID),
    Year: Number(row.Year),
    month: Number(row.Month),
    day: Number(row.Day),
    time: numberOrNull(row['Time (Local)']),
    timeUTC: numberOrNull(row['Time (UTC)']),
    timezone: row['Local Time Zone'],
    event_name: row['Event Name'],
    province: row.Province,
    event_type: row['Event Type'],
    damage: row.Damage,
    track_length: numberOrNull(row['Track Length (km)']),
    max_path_width: numberOrNull(row['Maximum Path Width (m)']),
    mean_motion_from: numberOrNull(row['Mean Motion (from)']),
    fatalities_text: row.Fatalities || null,
    injuries: row.Injuries || null,
  },
  geometry: { x: Number(row.x), y: Number(row.y) },
});

/** One page of an ArcGIS layer. GeoJSON carries the flag for more under `properties`. */
function page(features, query, maxPageSize) {
  const from = Number(query.get('resultOffset'));
  const to = from + Math.min(Number(query.get('resultRecordCount')), maxPageSize);
  const flag = to < features.length ? { exceededTransferLimit: true } : {};
  return JSON.stringify({
    ...(query.get('f') === 'json' ? flag : { type: 'FeatureCollection', properties: flag }),
    features: features.slice(from, to),
  });
}

function routesOf(mirror, maxPageSize) {
  const { spc, ncei, narratives, eccc, ntp, surveys } = findMirrorFiles(mirror);
  const text = path => readSourceFile(path).text;
  const nceiFiles = [...narratives, ...ncei];
  const nceiFolder = '/www.ncei.noaa.gov/pub/data/swdi/stormevents/csvfiles/';
  const surveyLayer = number => {
    const { features } = JSON.parse(text(surveys[number - 1]));
    return [
      `/services.dat.noaa.gov/arcgis/rest/services/nws_damageassessmenttoolkit/DamageViewer/FeatureServer/${number}/query`,
      query => page(features, query, maxPageSize),
    ];
  };
  const ntpRows = query =>
    Papa.parse(text(ntp[0]), { header: true }).data.filter(row =>
      query.get('where').includes(`'${row['Event Type']}'`),
    );
  return new Map([
    [`/www.spc.noaa.gov/wcm/data/${basename(spc[0], '.gz')}`, () => text(spc[0])],
    [
      nceiFolder,
      () => nceiFiles.map(path => `<a href="${basename(path)}">StormEvents_details..&gt;</a>`).join('\n'),
    ],
    ...nceiFiles.map(path => [nceiFolder + basename(path), () => readFileSync(path)]),
    ['/data-donnees.az.ec.gc.ca/api/file', () => Buffer.from(text(eccc[0]), 'latin1')],
    [
      '/services.arcgis.com/rGKxabTU9mcXMw7k/arcgis/rest/services/NTP_Event_Summaries_stakeholder/FeatureServer/0/query',
      query => page(ntpRows(query).map(toNtpFeature), query, maxPageSize),
    ],
    surveyLayer(1),
    surveyLayer(2),
  ]);
}

/** Serves a mirror on loopback in the agencies' own forms. An `intercept` that returns true has answered instead. */
export async function serveAgencies(mirror, { maxPageSize = 2000 } = {}) {
  const routes = routesOf(mirror, maxPageSize);
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, agencies.address);
    agencies.requests.push(pathname);
    if (agencies.intercept(pathname, response)) return;
    const body = routes.get(pathname)?.(searchParams);
    response.writeHead(body === undefined ? 404 : 200).end(body);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const agencies = {
    address: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    intercept: () => false,
    close: () => server.close().closeAllConnections(),
  };
  return agencies;
}
