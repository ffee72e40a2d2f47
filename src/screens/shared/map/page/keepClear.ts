import type { Feature } from 'geojson';
import tokens from '../../theme/tokens.json';
import { needsConnection } from '../tilesInUse';
import { createDrawing, type Drawing } from './drawing';
import { geoJson, pointFeature } from './features';
import { sprite } from './sprite';
import type { PageState, Stage } from './stage';

type Box = [left: number, top: number, right: number, bottom: number];

const SCALE_AND_CREDITS = { width: 170, height: 42 };
const CONNECTION_TAG = { width: 180, height: 38 };
const EDGE_PX = 6;
const AT_REST_MS = 200;

function coveredBoxes(state: PageState): Box[] {
  const { innerWidth: width, innerHeight: height } = window;
  const { top } = state.covered;
  const bottom = height - state.covered.bottom;
  const buttonPx = tokens.size.touchTarget + tokens.spacing.gutter;
  const boxes: Box[] = [
    [0, 0, width, top],
    [0, bottom, width, height],
    [0, bottom - SCALE_AND_CREDITS.height, SCALE_AND_CREDITS.width, bottom],
    [width - buttonPx, bottom - state.buttonCount * buttonPx, width, bottom],
    // The two sides, which would cut a name short.
    [-EDGE_PX, 0, EDGE_PX, height],
    [width - EDGE_PX, 0, width + EDGE_PX, height],
  ];
  if (needsConnection(state, state.tileStatus))
    boxes.push([0, top, CONNECTION_TAG.width, top + CONNECTION_TAG.height]);
  return boxes;
}

function blanks({ map, state }: Stage): Drawing {
  const blank = ([left, top, right, bottom]: Box): Feature =>
    pointFeature(map.unproject([(left + right) / 2, (top + bottom) / 2]).toArray(), {
      padding: [(bottom - top) / 2, (right - left) / 2],
    });
  return {
    sources: { blanks: geoJson(coveredBoxes(state).map(blank)) },
    layers: {
      badges: [
        {
          id: 'blanks',
          type: 'symbol',
          source: 'blanks',
          layout: {
            'icon-image': sprite(map, 'blank', [1, 1], () => undefined),
            'icon-allow-overlap': true,
            'icon-padding': ['get', 'padding'],
          },
        },
      ],
    },
  };
}

/** Keeps names out from under the controls, with blank icons for them to avoid. Those would move with the map, so they wait until it rests. */
export function keepControlsClear(stage: Stage): void {
  const { map, state, watch } = stage;
  const draw = createDrawing(map);
  let timer: number | undefined;
  const place = (): void => draw(state.basemap && !state.hasTerrain ? blanks(stage) : null);

  watch(['basemap', 'covered', 'buttonCount', 'hasTerrain', 'tileStatus'], place);
  map.on('move', () => {
    draw(null);
    clearTimeout(timer);
    timer = window.setTimeout(place, AT_REST_MS);
  });
}
