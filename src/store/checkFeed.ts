import type { Feed } from '../api/feeds/feed';
import {
  cachedValueFound,
  checkEnded,
  checkStarted,
  NEVER_CHECKED,
  type ReadingEntry,
} from './readingsSlice';
import type { RootState } from './rootReducer';
import type { AppThunk } from './thunk';

export function selectReading<Subject, Value>(
  state: RootState,
  feed: Feed<Subject, Value>,
  subject: Subject | null,
): ReadingEntry<Value> {
  const entry = subject === null ? undefined : state.readings[feed.key(subject)];
  return (entry ?? NEVER_CHECKED) as ReadingEntry<Value>;
}

/** Puts a feed's cached value in the store at once, and its reading when that arrives. */
export function checkFeed<Subject, Value>(
  feed: Feed<Subject, Value>,
  subject: Subject,
  force: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { feeds, clock }) => {
    const key = feed.key(subject);
    const { state } = selectReading(getState(), feed, subject);
    dispatch(checkStarted(key));
    if (state.status === 'loading') {
      void feeds.peek(feed, subject).then(cached => cached && dispatch(cachedValueFound({ key, cached })));
    }
    const reading = await feeds.read(feed, subject, { force });
    dispatch(checkEnded({ key, reading, atMs: clock.nowMs() }));
  };
}
