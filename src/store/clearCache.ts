import { removeAllDownloads } from './downloadThunks';
import { storageFailed } from './storageProblemSlice';
import type { AppThunk } from './thunk';

/**
 * Empties the stored feeds and downloads. Places and settings stay, and so do the readings on
 * screen: freeing space must not take down a warning that cannot be fetched again.
 */
export const clearCache =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { cache }) => {
    await Promise.all([cache.clear(), dispatch(removeAllDownloads())]).catch(() =>
      dispatch(storageFailed('writeFailed')),
    );
  };
