import { distanceToPathKm } from '../../../../../utils/geo/distance';
import { travelledPath } from '../../../../../utils/replay/passage';
import type { MapPress } from '../../protocol';
import type { Stage } from '../stage';
import type { Moment, ReplayPart } from './moment';

function pressedIds({ tornadoes, timeMs }: Moment, { point, reachKm }: Omit<MapPress, 'ids'>): string[] {
  return tornadoes
    .filter(({ startMs }) => startMs <= timeMs)
    .map(tornado => ({ id: tornado.id, awayKm: distanceToPathKm(point, travelledPath(tornado, timeMs)) }))
    .filter(({ awayKm }) => awayKm <= reachKm)
    .sort((a, b) => a.awayKm - b.awayKm)
    .map(({ id }) => id);
}

/** A press finds the nearest of the tracks that have been drawn so far. */
export function addTornadoPresses({ pressFinders }: Stage): ReplayPart {
  let shown: Moment;
  pressFinders.push(press => pressedIds(shown, press));
  return moment => {
    shown = moment;
  };
}
