import type { ForecastDiscussion } from '../../utils/outlooks/forecastDiscussion';
import type { Outlook, OutlookDay, OutlookProduct } from '../../utils/outlooks/outlook';
import { nextClockTimeMs } from '../../utils/outlooks/stormDay';
import { HOUR_MS } from '../../utils/time/durations';
import { fetchDiscussion } from '../providers/spc/discussionClient';
import { fetchOutlook } from '../providers/spc/outlookClient';
import type { Feed } from './feed';

export const OUTLOOK_LIFETIME = { freshMs: 6 * HOUR_MS, keepMs: 6 * HOUR_MS };

const DAY_ONE_ISSUES_UTC = ['0100', '0600', '1300', '1630', '2000'];

export const outlookFeed: Feed<OutlookProduct, Outlook> = {
  ...OUTLOOK_LIFETIME,
  revalidates: true,
  key: ({ day, layer }) => `outlook/${day}/${layer}`,
  dueAtMs: ({ value, fetchedAtMs }) =>
    value.day === 1
      ? Math.min(...DAY_ONE_ISSUES_UTC.map(hhmm => nextClockTimeMs(fetchedAtMs + 1, hhmm)))
      : Infinity,
  load: (product, { transport }) => fetchOutlook(transport, product),
};

export const discussionFeed: Feed<OutlookDay, ForecastDiscussion> = {
  ...OUTLOOK_LIFETIME,
  revalidates: true,
  key: day => `outlook/${day}/discussion`,
  load: (day, { transport }) => fetchDiscussion(transport, day),
};
