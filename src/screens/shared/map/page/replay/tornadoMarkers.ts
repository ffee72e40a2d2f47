import { Marker, type MapLibreMap } from 'maplibre-gl';
import { pointAtTime } from '../../../../../utils/replay/passage';
import type { ReplayTornado } from '../../replayProtocol';
import type { Stage } from '../stage';
import type { Moment, ReplayPart } from './moment';
import { overlayIcon } from './overlayIcon';

const SIZE_PX = { alone: 44, inOutbreak: 20 };
const ICON = `
  <circle r="22" fill="#93A3B5" opacity="0.3"/>
  <circle r="14" fill="#FFFFFF" stroke="#0B1118" stroke-opacity="0.55"/>
  <path d="M-7.5 -6h15M-6 -2.6h12M-3.2 0.8h8M-1.2 4.2h4.4M-1.4 7.6h2" stroke="#0B1118" stroke-width="1.7" stroke-linecap="round"/>`;

function createMarker(map: MapLibreMap, sizePx: number): Marker {
  const element = overlayIcon('tornado', ICON, sizePx);
  return new Marker({ element, subpixelPositioning: true }).setLngLat(map.getCenter()).addTo(map);
}

/** A lone tornado keeps its marker at both ends. In the flyover the funnel marks the place. */
function marked({ tornadoes, flyover, timeMs }: Moment): ReplayTornado[] {
  if (flyover) return [];
  return tornadoes.filter(
    ({ startMs, endMs }) => tornadoes.length === 1 || (startMs <= timeMs && timeMs < endMs),
  );
}

export function addTornadoMarkers({ map }: Stage): ReplayPart {
  const markers: Marker[] = [];
  return moment => {
    const tornadoes = marked(moment);
    const sizePx = moment.tornadoes.length === 1 ? SIZE_PX.alone : SIZE_PX.inOutbreak;
    markers.splice(tornadoes.length).forEach(spare => spare.remove());
    tornadoes.forEach((tornado, index) =>
      (markers[index] ??= createMarker(map, sizePx)).setLngLat(pointAtTime(tornado, moment.timeMs)),
    );
  };
}
