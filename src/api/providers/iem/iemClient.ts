import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import { searchLegs, searchSpan } from '../../../utils/replay/warnings/warningSearch';
import type { TornadoEvent } from '../../../utils/tornadoes/tornado';
import { isRefusal } from '../../transport/SourceError';
import type { Transport } from '../../transport/transport';
import { polygonsUrl, textUrl } from './iemAddresses';
import { polygonRowsSchema, type PolygonRow } from './polygonRows';
import { productText } from './productText';
import { warningVersions } from './warningVersions';

/** Every version of every warning along a tornado's path. One failed leg fails them all. */
export async function fetchWarnings(transport: Transport, event: TornadoEvent): Promise<HistoricWarning[]> {
  const rows: PolygonRow[] = [];
  // One at a time: the archive is a university's, with little capacity.
  for (const leg of searchLegs(event)) {
    rows.push(...(await transport.json(polygonsUrl(leg, searchSpan(event)), polygonRowsSchema)));
  }
  return warningVersions(rows, event.id);
}

/** Null where the archive has no text for this version. */
export async function fetchWarningText(
  transport: Transport,
  warning: HistoricWarning,
): Promise<string | null> {
  if (warning.productId === null) return null;
  try {
    return productText(await transport.text(textUrl(warning.productId)), warning);
  } catch (error) {
    if (isRefusal(error, [404])) return null;
    throw error;
  }
}
