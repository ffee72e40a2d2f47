import type { LayerSpecification } from 'maplibre-gl';
import { toPosition } from '../../../../../utils/geo/point';
import type { ReplayTornado } from '../../replayProtocol';
import { createDrawing } from '../drawing';
import { geoJson, linesFeature } from '../features';
import { paletteOf } from '../palette';
import type { Stage } from '../stage';
import type { ReplayPart } from './moment';
import { whenChanged } from './whenChanged';

const DOTS: LayerSpecification = {
  id: 'replay-path',
  type: 'line',
  source: 'pathAhead',
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: { 'line-width': 2, 'line-dasharray': [0, 2.5] },
};

/** Dots the whole path, for the trail to cover as it grows. An outbreak's tracks appear only as they are made. */
export function addPathAhead({ map, state }: Stage): ReplayPart {
  const draw = createDrawing(map);
  const showPath = whenChanged((tornadoes: ReplayTornado[]) => {
    const paths = tornadoes.length === 1 ? tornadoes.map(({ waypoints }) => waypoints.map(toPosition)) : [];
    draw({ sources: { pathAhead: geoJson([linesFeature(paths)]) }, layers: { path: [DOTS] } });
  });
  const paint = whenChanged((color: string) => map.setPaintProperty(DOTS.id, 'line-color', color));
  return ({ tornadoes }) => {
    showPath(tornadoes);
    paint(paletteOf(state.look).pathAhead);
  };
}
