import { ageBand, type Fetched, type Reading } from '../../utils/time/reading';
import { shareInFlight } from '../transport/shareInFlight';
import { toFailure } from '../transport/SourceError';
import { lifetimeOf, type Feed, type FeedContext, type Feeds } from './feed';
import type { FeedCache } from './feedCache';

/** The one place that decides whether a value is fresh, stale or lost. */
export function createFeeds(cache: FeedCache, sources: Omit<FeedContext, 'feeds'>): Feeds {
  const { clock } = sources;
  const shareCheck = shareInFlight();

  async function peek<Subject, Value>(
    feed: Feed<Subject, Value>,
    subject: Subject,
  ): Promise<Fetched<Value> | null> {
    const cached = (await cache.get(feed.key(subject))) as Fetched<Value> | null;
    return cached !== null && ageBand(cached, feed, clock.nowMs()) !== 'gone' ? cached : null;
  }

  async function check<Subject, Value>(
    feed: Feed<Subject, Value>,
    subject: Subject,
  ): Promise<Reading<Value>> {
    try {
      const fetched = { value: await feed.load(subject, { ...sources, feeds }), fetchedAtMs: clock.nowMs() };
      await cache.set(feed.key(subject), fetched);
      return { status: 'fresh', ...fetched };
    } catch (error) {
      const failure = toFailure(error);
      const cached = await peek(feed, subject);
      return cached === null ? { status: 'failed', failure } : { status: 'stale', failure, ...cached };
    }
  }

  const feeds: Feeds = {
    peek,
    async read(feed, subject, { force = false } = {}) {
      const cached = force ? null : await peek(feed, subject);
      if (cached !== null && ageBand(cached, lifetimeOf(feed, cached), clock.nowMs()) === 'current') {
        return { status: 'fresh', ...cached };
      }
      return shareCheck(feed.key(subject), () => check(feed, subject));
    },
  };
  return feeds;
}
