import { MINUTE_MS } from '../../utils/time/durations';
import type { Clock, Http } from '../ports';
import { ECCC_ALERTS_URL } from '../providers/eccc/ecccAlerts';
import { NWS_ALERTS_URL } from '../providers/nws/nwsAlerts';
import type { FeedCache } from './feedCache';

const CACHE_KEY = 'clock-offset';

/** Other replies may have sat in a cache along the way, and carry the date on which they entered it. */
const TIMEKEEPERS = [NWS_ALERTS_URL, ECCC_ALERTS_URL];

/** A smaller gap may be only the time that a reply took. */
const TOLERANCE_MS = MINUTE_MS;

export interface AgencyClock extends Clock {
  /** Notes the present instant, to be read later with any correction that has been learned by then. */
  mark(): () => number;
}

/**
 * The device's clock, corrected by the Date of the alert replies that pass through the returned
 * `http`. Left alone, a clock that runs fast would expire a warning that is still in force.
 */
export function keepAgencyTime(
  device: Clock,
  http: Http,
  cache: FeedCache,
): { clock: AgencyClock; http: Http } {
  let offsetMs: number | undefined;

  // The clock may have been put right since the last run, so recall only what makes alerts last longer.
  void cache.get(CACHE_KEY).then(saved => {
    if (typeof saved?.value === 'number') offsetMs ??= Math.min(saved.value, 0);
  });

  function learn(agencyMs: number): void {
    const gapMs = agencyMs - device.nowMs();
    if (Number.isNaN(gapMs) || Math.abs(gapMs - (offsetMs ?? 0)) < TOLERANCE_MS) return;
    offsetMs = Math.abs(gapMs) < TOLERANCE_MS ? 0 : gapMs;
    void cache.set(CACHE_KEY, { value: offsetMs, fetchedAtMs: agencyMs });
  }

  const corrected = (deviceMs: number): number => deviceMs + (offsetMs ?? 0);

  return {
    clock: {
      nowMs: () => corrected(device.nowMs()),
      mark() {
        const deviceMs = device.nowMs();
        return () => corrected(deviceMs);
      },
    },
    http: {
      getBytes: request => http.getBytes(request),
      async getText(request) {
        const result = await http.getText(request);
        const isTimekeeper = TIMEKEEPERS.some(url => request.url.startsWith(url));
        if (isTimekeeper && 'status' in result && result.status === 200) learn(Date.parse(result.date ?? ''));
        return result;
      },
    },
  };
}
