import { distanceToAreaKm } from '../../utils/geo/area';
import type { Point } from '../../utils/geo/point';
import type { MesoscaleDiscussion } from '../../utils/outlooks/mesoscaleDiscussion';
import { HOUR_MS, MINUTE_MS } from '../../utils/time/durations';
import { lastValue } from '../../utils/time/reading';
import {
  fetchMesoscaleAreas,
  fetchMesoscaleText,
  type MesoscaleText,
} from '../providers/spc/mesoscaleClient';
import type { Feed } from './feed';
import { VICINITY_KM, vicinityKey } from './vicinity';

const textFeed: Feed<number, MesoscaleText> = {
  freshMs: 6 * HOUR_MS,
  keepMs: 6 * HOUR_MS,
  key: number => `mesoscale/text/${number}`,
  load: (number, { transport }) => fetchMesoscaleText(transport, number),
};

/** The discussions in force around a place. One whose text cannot be had is kept without it. */
export const mesoscaleFeed: Feed<Point, MesoscaleDiscussion[]> = {
  freshMs: 5 * MINUTE_MS,
  keepMs: 3 * HOUR_MS,
  key: point => `mesoscale/${vicinityKey(point)}`,
  async load(point, { transport, clock, feeds }) {
    const around = (await fetchMesoscaleAreas(transport)).filter(
      ({ expiresAtMs, area }) => expiresAtMs > clock.nowMs() && distanceToAreaKm(point, area) <= VICINITY_KM,
    );
    return Promise.all(
      around.map(async discussion => ({
        ...discussion,
        ...lastValue(await feeds.read(textFeed, discussion.number)),
      })),
    );
  },
};
