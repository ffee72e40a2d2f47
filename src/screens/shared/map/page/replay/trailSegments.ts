import { MercatorCoordinate } from 'maplibre-gl';
import type { Arrays } from 'twgl.js';
import { timeAtKm, type Waypoint } from '../../../../../utils/replay/passage';
import type { ReplayTornado } from '../../replayProtocol';
import { channels } from '../gl';

/** The attributes of `TRAIL_SHADERS`, one instance for each leg of each path. Times count from `zeroMs`. */
export function trailSegments(tornadoes: ReplayTornado[], zeroMs: number): Arrays {
  const segments = tornadoes.flatMap(tornado => {
    const pen = [...channels(tornado.color), tornado.trailWidth / 2];
    const placeAndTime = (waypoint: Waypoint): number[] => {
      const { x, y } = MercatorCoordinate.fromLngLat(waypoint);
      return [x, y, timeAtKm(tornado, waypoint.km) - zeroMs];
    };
    // The first leg has no length, and so marks the touchdown with a dot.
    return tornado.waypoints
      .map(placeAndTime)
      .map((to, index, all) => ({ from: all[index - 1] ?? to, to, pen }));
  });
  return {
    from: { numComponents: 3, divisor: 1, data: segments.flatMap(({ from }) => from) },
    to: { numComponents: 3, divisor: 1, data: segments.flatMap(({ to }) => to) },
    pen: { numComponents: 4, divisor: 1, data: segments.flatMap(({ pen }) => pen) },
  };
}
