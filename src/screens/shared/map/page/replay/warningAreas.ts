import { isInForce } from '../../../../../utils/replay/warnings/inForce';
import { createAreaDrawing, showOnlyAreas } from '../areas';
import type { Stage } from '../stage';
import type { ReplayPart } from './moment';
import { whenChanged } from './whenChanged';

const SOURCE = 'warnings';

export function addWarningAreas({ map }: Stage): ReplayPart {
  const drawAreas = whenChanged(createAreaDrawing(map, SOURCE));
  let shownKey: string | undefined;
  return ({ warnings, timeMs }) => {
    drawAreas(warnings);
    const ids = warnings.filter(warning => isInForce(warning, timeMs)).map(({ id }) => id);
    const key = [warnings.length, ...ids].join();
    if (key !== shownKey) showOnlyAreas(map, SOURCE, warnings, ids);
    shownKey = key;
  };
}
