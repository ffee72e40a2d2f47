import { SECOND_MS } from '../../utils/time/durations';
import type { Fetched, Lifetime, Reading } from '../../utils/time/reading';
import type { Clock } from '../ports';
import type { Transport } from '../transport/transport';
import type { ModelChains } from './modelChains';

/** One kind of live data: how to load it and how long it lasts. Its value must survive JSON. */
export interface Feed<Subject, Value> extends Lifetime {
  /** Names the cached value, such as "weather/35.34,-97.49". */
  key(subject: Subject): string;
  /** Rejects when there is no answer. It never makes up an empty one. */
  load(subject: Subject, context: FeedContext): Promise<Value>;
  /** When to check again, for a value that goes out of date sooner than `freshMs`. */
  dueAtMs?(fetched: Fetched<Value>): number;
  /** A screen checks it, however current, on opening and on return to the foreground. */
  revalidates?: boolean;
}

export interface FeedContext {
  transport: Transport;
  clock: Clock;
  modelChains: ModelChains;
  /** For a feed that is built on other feeds. */
  feeds: Feeds;
}

export interface Feeds {
  /** Answers from the cache while that is current, unless forced to check. Never rejects. */
  read<Subject, Value>(
    feed: Feed<Subject, Value>,
    subject: Subject,
    options?: { force?: boolean },
  ): Promise<Reading<Value>>;
  /** The last good value that may still be shown, without a request. */
  peek<Subject, Value>(feed: Feed<Subject, Value>, subject: Subject): Promise<Fetched<Value> | null>;
}

/** The feed's lifetime, cut short where this value asks for an earlier check. */
export function lifetimeOf<Value>(feed: Feed<never, Value>, fetched: Fetched<Value>): Lifetime {
  const dueInMs = (feed.dueAtMs?.(fetched) ?? Infinity) - fetched.fetchedAtMs;
  return { freshMs: Math.min(feed.freshMs, Math.max(dueInMs, SECOND_MS)), keepMs: feed.keepMs };
}
