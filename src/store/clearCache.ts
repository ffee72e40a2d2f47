import { ALERT_KEY_PREFIX } from '../api/feeds/alertsFeed';
import { removeAllDownloads } from './downloads/downloadThunks';
import { storageFailed } from './storageProblemSlice';
import type { AppThunk } from './thunk';

/**
 * Empties the stored feeds and downloads. Places and settings stay, and so do the alerts in
 * memory: freeing space must not take down a warning that cannot be fetched again.
 */
export const clearCache =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { cache }) => {
    await Promise.all([cache.clear(ALERT_KEY_PREFIX), dispatch(removeAllDownloads())]).catch(() =>
      dispatch(storageFailed('writeFailed')),
    );
  };
