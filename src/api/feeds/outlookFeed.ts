import type { ForecastDiscussion } from '../../utils/outlooks/forecastDiscussion';
import type { Outlook, OutlookDay, OutlookProduct } from '../../utils/outlooks/outlook';
import { nextClockTimeMs } from '../../utils/outlooks/stormDay';
import { HOUR_MS, MINUTE_MS } from '../../utils/time/durations';
import type { Fetched } from '../../utils/time/reading';
import { fetchDiscussion } from '../providers/spc/discussionClient';
import { fetchOutlook } from '../providers/spc/outlookClient';
import type { Feed } from './feed';

export const OUTLOOK_LIFETIME = { freshMs: 6 * HOUR_MS, keepMs: 6 * HOUR_MS };

const DAY_ONE_ISSUES_UTC = ['0100', '0600', '1300', '1630', '2000'];
/** An outlook often comes out ahead of its time, so a time this soon after it is still its own. */
const OWN_ISSUE_MS = 2 * HOUR_MS;
const LATE_ISSUE_RETRY_MS = 10 * MINUTE_MS;

/** At the time of the next issue, and then every few minutes until that is out. */
function dayOneDueAtMs({ value, fetchedAtMs }: Fetched<Outlook>): number {
  const issuesMs = DAY_ONE_ISSUES_UTC.map(hhmm => nextClockTimeMs(value.issuedAtMs + OWN_ISSUE_MS, hhmm));
  return Math.max(Math.min(...issuesMs), fetchedAtMs + LATE_ISSUE_RETRY_MS);
}

export const outlookFeed: Feed<OutlookProduct, Outlook> = {
  ...OUTLOOK_LIFETIME,
  revalidates: true,
  key: ({ day, layer }) => `outlook/${day}/${layer}`,
  dueAtMs: fetched => (fetched.value.day === 1 ? dayOneDueAtMs(fetched) : Infinity),
  load: (product, { transport }) => fetchOutlook(transport, product),
};

export const discussionFeed: Feed<OutlookDay, ForecastDiscussion> = {
  ...OUTLOOK_LIFETIME,
  revalidates: true,
  key: day => `outlook/${day}/discussion`,
  load: (day, { transport }) => fetchDiscussion(transport, day),
};
