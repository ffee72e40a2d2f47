import type { HistoricWarning } from '../../utils/replay/historicWarning';
import { hasPolygonsOnRecord } from '../../utils/replay/warnings/warningSearch';
import type { Lifetime } from '../../utils/time/reading';
import type { TornadoEvent } from '../../utils/tornadoes/tornado';
import { fetchWarnings, fetchWarningText } from '../providers/iem/iemClient';
import { SourceError } from '../transport/SourceError';
import type { Feed } from './feed';

const FOR_GOOD: Lifetime = { freshMs: Infinity, keepMs: Infinity };

/** Fails as `notCovered` where polygons are not on record, so that it cannot pass for "no warning". */
export const historicWarningsFeed: Feed<TornadoEvent, HistoricWarning[]> = {
  ...FOR_GOOD,
  // A later archive can bring a better track, which crosses other warnings.
  key: ({ id, trackQuality }) => `past-warnings/${id}/${trackQuality}`,
  async load(event, { transport }) {
    if (!hasPolygonsOnRecord(event)) throw new SourceError({ kind: 'notCovered' });
    return fetchWarnings(transport, event);
  },
};

export const warningTextFeed: Feed<HistoricWarning, string | null> = {
  ...FOR_GOOD,
  key: ({ id }) => `past-warning-text/${id}`,
  load: (warning, { transport }) => fetchWarningText(transport, warning),
};
