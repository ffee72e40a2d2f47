import { useCallback } from 'react';
import { openDownload } from '../../../store/downloads/downloadThunks';
import { useAppDispatch } from '../../../store/hooks';
import type { Download } from '../../../store/persistence/downloadRecords';
import { useLoaded } from '../hooks/useLoaded';

/** A tornado's download as it was when the screen opened. Null if there is none, undefined until that is known. */
export function useDownload(id: string | undefined): Download | null | undefined {
  const dispatch = useAppDispatch();
  return useLoaded(
    useCallback(async () => (id === undefined ? null : dispatch(openDownload(id))), [dispatch, id]),
  );
}
