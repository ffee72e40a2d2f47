import { useMemo } from 'react';
import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import type { Passage } from '../../../utils/replay/passage';
import { weakestFirst } from '../../../utils/replay/warnings/warningLevel';
import type { TornadoEvent } from '../../../utils/tornadoes/tornado';
import { isNightAt } from '../../../utils/weather/sunAndMoon';
import { useWording } from '../../shared/hooks/useWording';
import type { MapScene } from '../../shared/map/protocol';
import { useMapLook } from '../../shared/map/useMapLook';
import { tokens } from '../../shared/theme/theme';
import { warningArea } from '../../shared/warnings/warningLooks';

const TRAIL_WIDTH = 4.5;
/** The flyover is usually inside a warning or two, whose full tints would stain all the ground in sight. */
const FLYOVER_TINT = { fillOpacity: 0.04 };

export function useTornadoScene(
  event: TornadoEvent,
  passage: Passage,
  warnings: HistoricWarning[],
  isFlyover: boolean,
): MapScene {
  const { t } = useWording();
  const color = tokens.map[useMapLook(isFlyover).scheme].trail;
  return useMemo(
    () => ({
      hasTerrain: isFlyover,
      footprint: (isFlyover && event.footprintGeo) || undefined,
      replay: {
        tornadoes: [{ ...passage, id: event.id, color, trailWidth: TRAIL_WIDTH }],
        warnings: [...warnings].sort(weakestFirst).map(warning => ({
          ...warningArea(warning, t),
          ...(isFlyover && FLYOVER_TINT),
          issuedMs: warning.issuedMs,
          expiresMs: warning.expiresMs,
        })),
        flyover: isFlyover
          ? { widthM: event.widthM, isNight: isNightAt(event.start, event.startTimeMs) }
          : null,
      },
    }),
    [color, event, isFlyover, passage, t, warnings],
  );
}
