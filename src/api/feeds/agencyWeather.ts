import type { Point } from '../../utils/geo/point';
import type { Country } from '../../utils/places/place';
import { DAY_MS } from '../../utils/time/durations';
import { isRecent, type AgencyWeather, type WeatherSample } from '../../utils/weather/currentWeather';
import { fetchEcccSites, fetchEcccWeather, type EcccSite } from '../providers/eccc/ecccWeather';
import { nwsPoint } from '../providers/nws/nwsRequest';
import {
  fetchNwsGridCell,
  fetchNwsHours,
  fetchNwsObservation,
  fetchNwsStationIds,
  type NwsGridCell,
} from '../providers/nws/nwsWeather';
import type { Feed, FeedContext } from './feed';
import { lastValueOrThrow } from './valueOrThrow';

const STATIONS_TRIED = 3;

/** Grids, stations and sites seldom change, so an old list will do when a new one cannot be had. */
const DIRECTORY_LIFETIME = { freshMs: DAY_MS, keepMs: 30 * DAY_MS };

const gridCellFeed: Feed<Point, NwsGridCell> = {
  ...DIRECTORY_LIFETIME,
  key: point => `nws-grid/${nwsPoint(point)}`,
  load: (point, { transport }) => fetchNwsGridCell(transport, point),
};

const stationsFeed: Feed<NwsGridCell, string[]> = {
  ...DIRECTORY_LIFETIME,
  key: cell => `nws-stations/${cell.stationsUrl}`,
  load: (cell, { transport }) => fetchNwsStationIds(transport, cell),
};

const sitesFeed: Feed<null, EcccSite[]> = {
  ...DIRECTORY_LIFETIME,
  key: () => 'eccc-sites',
  load: (_all, { transport }) => fetchEcccSites(transport),
};

/** The nearest station with a recent temperature. All are asked at once, to spend one round trip. */
async function observe(
  cell: NwsGridCell,
  { feeds, transport, clock }: FeedContext,
): Promise<WeatherSample | null> {
  const stations = await feeds.read(stationsFeed, cell);
  if (stations.status === 'failed') return null;
  const replies = stations.value
    .slice(0, STATIONS_TRIED)
    .map(id => fetchNwsObservation(transport, id).catch(() => null));
  for (const reply of replies) {
    const observation = await reply;
    if (observation && observation.tempC !== null && isRecent(observation, clock.nowMs())) return observation;
  }
  return null;
}

/** The forecast and the stations fail apart, and either is enough for the present weather. */
async function loadUsWeather(point: Point, context: FeedContext): Promise<AgencyWeather> {
  const cell = lastValueOrThrow(await context.feeds.read(gridCellFeed, point));
  const observing = observe(cell, context);
  const hours = await fetchNwsHours(context.transport, cell).catch(async (error: unknown) => {
    if ((await observing) === null) throw error;
    return [];
  });
  return { observation: await observing, hours };
}

async function loadCanadianWeather(point: Point, { feeds, transport }: FeedContext): Promise<AgencyWeather> {
  return fetchEcccWeather(transport, point, lastValueOrThrow(await feeds.read(sitesFeed, null)));
}

export const WEATHER_LOADERS: Record<
  Country,
  (point: Point, context: FeedContext) => Promise<AgencyWeather>
> = {
  US: loadUsWeather,
  CA: loadCanadianWeather,
};
