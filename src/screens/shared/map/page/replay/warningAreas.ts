import type { MapLibreMap } from 'maplibre-gl';
import { isInForce } from '../../../../../utils/replay/warnings/inForce';
import { createAreaDrawing, showOnlyAreas } from '../areas';
import { badgeLayer } from '../badges';
import type { Stage } from '../stage';
import type { ReplayPart } from './moment';
import { whenChanged } from './whenChanged';

const SOURCE = 'warnings';

/** Most tornadoes head northeast, so a badge set off to the northwest of its outline stays clear of the marker. */
function setBadgesAside(map: MapLibreMap): void {
  const { id } = badgeLayer(SOURCE);
  map.setLayoutProperty(id, 'text-anchor', 'bottom-right').setLayoutProperty(id, 'text-radial-offset', 0.8);
}

export function addWarningAreas({ map }: Stage): ReplayPart {
  const drawAreas = whenChanged(createAreaDrawing(map, SOURCE));
  drawAreas([]);
  setBadgesAside(map);
  let shownKey: string | undefined;
  return ({ warnings, timeMs }) => {
    drawAreas(warnings);
    const ids = warnings.filter(warning => isInForce(warning, timeMs)).map(({ id }) => id);
    const key = [warnings.length, ...ids].join();
    if (key !== shownKey) showOnlyAreas(map, SOURCE, warnings, ids);
    shownKey = key;
  };
}
