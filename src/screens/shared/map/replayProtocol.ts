import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import type { Passage } from '../../../utils/replay/passage';
import type { MapArea } from './protocol';

export type { Playback } from '../../../utils/replay/playback';

export interface ReplayTornado extends Passage {
  id: string;
  /** Of its trail, as #RRGGBB. */
  color: string;
  trailWidth: number;
}

type ReplayWarning = MapArea & Pick<HistoricWarning, 'issuedMs' | 'expiresMs'>;

export interface Flyover {
  widthM: number | null;
  isNight: boolean;
}

/** All that a replay will ever show. From this and a `Playback`, the page draws each frame by itself. */
export interface ReplayScene {
  /** Later ones are drawn on top. */
  tornadoes: ReplayTornado[];
  warnings: ReplayWarning[];
  /** Follows the first tornado in 3D. Null for the flat map. */
  flyover: Flyover | null;
}
