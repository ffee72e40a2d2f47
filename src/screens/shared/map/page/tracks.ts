import type { Feature } from 'geojson';
import type { LayerSpecification } from 'maplibre-gl';
import { decodePath } from '../../../../utils/geo/pathCodec';
import { RATING_LEVELS, type RatingLevel } from '../../../../utils/tornadoes/rating';
import type { TrackGroup } from '../../../../utils/tornadoes/trackSet';
import { ratingColors, ratingLineColor } from '../../theme/ratingColors';
import type { MapLook } from '../protocol';
import { byZoom } from './byZoom';
import { createDrawing } from './drawing';
import { feature, geoJson, linesFeature } from './features';
import type { Stage } from './stage';

function layersOfLevel(level: RatingLevel | null, { scheme }: MapLook): LayerSpecification[] {
  const { lineWidth, lineOpacity } = ratingColors(level);
  const color = ratingLineColor(level, scheme);
  const radius = lineWidth / 2 + 0.7;
  return [
    {
      id: `tracks-touchdowns-${level}`,
      type: 'circle',
      source: 'tracks',
      filter: ['all', ['==', ['get', 'level'], level], ['==', ['geometry-type'], 'Point']],
      paint: {
        'circle-color': color,
        'circle-opacity': byZoom([3, lineOpacity * 0.7], [7, lineOpacity], [10, 1]),
        'circle-radius': byZoom([3, radius * 0.55], [7, radius * 1.2], [12, radius * 3]),
      },
    },
    {
      id: `tracks-lines-${level}`,
      type: 'line',
      source: 'tracks',
      filter: ['all', ['==', ['get', 'level'], level], ['==', ['geometry-type'], 'LineString']],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': color,
        'line-opacity': byZoom([7, lineOpacity], [10, 1]),
        'line-width': byZoom([2, 0.25 + lineWidth * 0.14], [7, lineWidth], [12, lineWidth * 2]),
      },
    },
  ];
}

/** Strongest on top. */
function trackLayers(look: MapLook): LayerSpecification[] {
  return [null, ...RATING_LEVELS].flatMap(level => layersOfLevel(level, look));
}

/** Two features a rating, not one a tornado, which would take twice as long to draw. */
function featuresOf({ level, paths }: TrackGroup): Feature[] {
  const tracks = paths.map(decodePath);
  const touchdowns = tracks.filter(track => track.length === 1).flat();
  const lines = tracks.filter(track => track.length > 1);
  return [
    feature({ type: 'MultiPoint', coordinates: touchdowns }, { level }),
    linesFeature(lines, { level }),
  ];
}

export function addTracks({ map, watch }: Stage): void {
  const draw = createDrawing(map);
  let source = geoJson([]);
  watch(['tracks'], ({ tracks = [] }) => {
    // With any tolerance, MapLibre leaves out the tracks that are shorter than a pixel.
    source = geoJson(tracks.flatMap(featuresOf), { tolerance: 0, buffer: 8 });
  });
  watch(['tracks', 'look'], ({ tracks, look }) =>
    draw(tracks ? { sources: { tracks: source }, layers: { tracks: trackLayers(look) } } : null),
  );
}
