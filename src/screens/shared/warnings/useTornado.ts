import { useCallback } from 'react';
import { openDownload } from '../../../store/downloads/downloadThunks';
import { useAppDispatch } from '../../../store/hooks';
import type { TornadoEvent } from '../../../utils/tornadoes/tornado';
import { useLoaded } from '../hooks/useLoaded';
import { useServices } from '../services';

/** A tornado from its download, else from the archive. Null for an unknown id, undefined until that is known. */
export function useTornado(id: string): TornadoEvent | null | undefined {
  const dispatch = useAppDispatch();
  const { archive } = useServices();
  return useLoaded(
    useCallback(
      async () => (await dispatch(openDownload(id)))?.event ?? archive.event(id),
      [dispatch, archive, id],
    ),
  );
}
