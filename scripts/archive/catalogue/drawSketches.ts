import { merge, mesh } from 'topojson-client';
import { presimplify, simplify } from 'topojson-simplify';
import { boundsOf } from '../../../src/utils/geo/bounds';
import { encodePath } from '../../../src/utils/geo/pathCodec';
import type { Position } from '../../../src/utils/geo/point';
import { RATING_LEVELS, ratingLevel } from '../../../src/utils/tornadoes/rating';
import {
  CONTINENT_MIN_LEVEL,
  CONTINENT_SIZE,
  fitSquare,
  sketchLines,
  sketchTracks,
  type ArchiveSketches,
  type Projection,
  type Sketch,
} from '../../../src/utils/tornadoes/sketch';
import type { TornadoEvent } from '../../../src/utils/tornadoes/tornado';
import { tornadoPath } from '../../../src/utils/tornadoes/tornadoPath';
import { readNorthAmerica } from '../../map/atlases';

/** In square degrees: the outline drops a vertex whose triangle is smaller. */
const OUTLINE_MIN_AREA = 0.04;
const OFF_PICTURE_LAT = 61;
const OUTBREAK_TRACKS = { framed: 8, drawn: 40 };
/** An equidistant cone, true along 40° N, placed to fit the lower 48 states and southern Canada. */
const CONE = { meridian: -96, apexLat: 108.3, turnPerDegree: 0.0112, unitsPerDegree: 23, apexY: -1260 };

const onCone: Projection = ([lon, lat]) => {
  const radius = (CONE.apexLat - lat) * CONE.unitsPerDegree;
  const turn = (lon - CONE.meridian) * CONE.turnPerDegree;
  return [CONTINENT_SIZE.width / 2 + radius * Math.sin(turn), CONE.apexY + radius * Math.cos(turn)];
};

/** A bend would not show at this size. */
const straightPath = (event: TornadoEvent): Position[] => tornadoPath({ ...event, trackGeo: null });

function sketchEvents(events: TornadoEvent[], project: Projection): Sketch {
  const tracks = RATING_LEVELS.map(level => ({
    level,
    paths: events
      .filter(event => ratingLevel(event.rating) === level)
      .map(straightPath)
      .map(encodePath),
  }));
  return sketchTracks(
    tracks.filter(({ paths }) => paths.length > 0),
    project,
  );
}

function drawContinent(events: TornadoEvent[]): ArchiveSketches['continent'] {
  const atlas = simplify(presimplify(readNorthAmerica()), OUTLINE_MIN_AREA);
  const geometries = atlas.objects.subunits.geometries.filter(({ properties }) =>
    ['USA', 'CAN'].includes(properties?.gu ?? ''),
  );
  const draw = (lines: number[][][]): string =>
    sketchLines(
      (lines as Position[][])
        .map(line => line.filter(([, lat]) => lat < OFF_PICTURE_LAT))
        .filter(line => line.length > 1),
      onCone,
    ).replaceAll(' -', '-');
  const strong = events.filter(event => (ratingLevel(event.rating) ?? 0) >= CONTINENT_MIN_LEVEL);
  return {
    land: draw(merge(atlas, geometries).coordinates.flat()),
    borders: draw(mesh(atlas, { type: 'GeometryCollection', geometries }, (a, b) => a !== b).coordinates),
    tracks: sketchEvents(strong, onCone),
    trackCount: strong.length,
  };
}

/** Framed on its longest tracks, since a few strays can spread an outbreak over half the continent. */
function drawOutbreak(members: TornadoEvent[]): Sketch {
  const longest = members.toSorted((a, b) => (b.lengthKm ?? 0) - (a.lengthKm ?? 0));
  const frame = boundsOf(longest.slice(0, OUTBREAK_TRACKS.framed).flatMap(straightPath));
  return sketchEvents(longest.slice(0, OUTBREAK_TRACKS.drawn), fitSquare(frame));
}

/** Small pictures of the archive, drawn ahead so that showing them reads no shard and starts no map. */
export function drawSketches(events: TornadoEvent[]): ArchiveSketches {
  const sketches: ArchiveSketches = { continent: drawContinent(events), outbreaks: {} };
  for (const id of new Set(events.flatMap(event => event.outbreakId ?? []))) {
    sketches.outbreaks[id] = drawOutbreak(events.filter(event => event.outbreakId === id));
  }
  return sketches;
}
