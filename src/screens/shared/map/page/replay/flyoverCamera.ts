import { MercatorCoordinate } from 'maplibre-gl';
import { funnelAt } from '../../../../../utils/replay/funnel';
import { headingDegAt } from '../../../../../utils/replay/heading';
import { pointAtTime } from '../../../../../utils/replay/passage';
import type { Stage } from '../stage';
import { composition, PITCH_DEG, RADIANS_PER_DEGREE } from './flyoverView';
import type { ReplayPart } from './moment';
import { whenChanged } from './whenChanged';
import { worldSizePx } from './worldSize';

/** Flies behind the tornado, facing the way it goes, or north where that is not on record. It takes no gestures. */
export function addFlyoverCamera(stage: Stage): ReplayPart {
  const { map, state } = stage;
  const flatFieldOfViewDeg = map.getVerticalFieldOfView();
  const gestures = [
    map.dragPan,
    map.scrollZoom,
    map.touchZoomRotate,
    map.doubleClickZoom,
    map.boxZoom,
    map.keyboard,
  ];

  const setFieldOfView = whenChanged((degrees: number) => map.setVerticalFieldOfView(degrees));
  const setFlying = whenChanged((isFlying: boolean) => {
    gestures.forEach(gesture => (isFlying ? gesture.disable() : gesture.enable()));
    if (isFlying) return;
    setFieldOfView(flatFieldOfViewDeg);
    map.jumpTo({ pitch: 0, bearing: 0, padding: state.covered });
  });

  return ({ flyover, tornadoes: [tornado], timeMs, fraction }) => {
    setFlying(flyover !== null);
    if (!flyover || !tornado) return;
    const { heightPx, footYPx } = composition(stage);
    const center = pointAtTime(tornado, timeMs);
    const worldPerMetre = MercatorCoordinate.fromLngLat(center).meterInMercatorCoordinateUnits();
    const { scaleM } = funnelAt(flyover.widthM, fraction);
    const lowerByPx = 2 * footYPx - window.innerHeight;
    setFieldOfView((2 * Math.atan(window.innerHeight / 2 / heightPx)) / RADIANS_PER_DEGREE);
    map.jumpTo({
      center,
      zoom: Math.log2(heightPx / (scaleM * worldPerMetre * worldSizePx(0))),
      bearing: headingDegAt(tornado, timeMs) ?? 0,
      pitch: PITCH_DEG,
      padding: { top: Math.max(0, lowerByPx), bottom: Math.max(0, -lowerByPx) },
    });
  };
}
