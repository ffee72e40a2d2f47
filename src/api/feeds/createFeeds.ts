import { ageBand, type Fetched, type Reading } from '../../utils/time/reading';
import { shareInFlight } from '../transport/shareInFlight';
import { toFailure } from '../transport/SourceError';
import type { AgencyClock } from './agencyClock';
import { lifetimeOf, type Feed, type FeedContext, type Feeds } from './feed';
import type { FeedCache } from './feedCache';

/** The one place that decides whether a value is fresh, stale or lost. */
export function createFeeds(
  cache: FeedCache,
  sources: Omit<FeedContext, 'feeds'> & { clock: AgencyClock },
): Feeds {
  const { clock } = sources;
  const shareCheck = shareInFlight();
  // Only a real check may clear a failure, though the cache still holds a value from just before it.
  const failingKeys = new Set<string>();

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
    const key = feed.key(subject);
    // A value is as old as its request: the app may have slept for hours before it read the reply.
    const askedAtMs = clock.mark();
    try {
      const fetched = { value: await feed.load(subject, { ...sources, feeds }), fetchedAtMs: askedAtMs() };
      await cache.set(key, fetched);
      failingKeys.delete(key);
      return { status: 'fresh', ...fetched };
    } catch (error) {
      failingKeys.add(key);
      const failure = toFailure(error);
      const cached = await peek(feed, subject);
      return cached === null ? { status: 'failed', failure } : { status: 'stale', failure, ...cached };
    }
  }

  const feeds: Feeds = {
    peek,
    async read(feed, subject, { force = false } = {}) {
      const cached = force ? null : await peek(feed, subject);
      const key = feed.key(subject);
      const isCurrent =
        cached !== null && ageBand(cached, lifetimeOf(feed, cached), clock.nowMs()) === 'current';
      if (isCurrent && !failingKeys.has(key)) return { status: 'fresh', ...cached };
      return shareCheck(key, () => check(feed, subject));
    },
  };
  return feeds;
}
