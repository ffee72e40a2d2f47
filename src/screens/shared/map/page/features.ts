import type { Feature, GeoJsonProperties, Geometry } from 'geojson';
import type { ExpressionSpecification, GeoJSONSourceSpecification } from 'maplibre-gl';
import type { Polygon, Position } from '../../../../utils/geo/point';

function feature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function pointFeature(coordinates: Position, properties?: GeoJsonProperties): Feature {
  return feature({ type: 'Point', coordinates }, properties);
}

export function linesFeature(coordinates: Position[][], properties?: GeoJsonProperties): Feature {
  return feature({ type: 'MultiLineString', coordinates }, properties);
}

export function areaFeature(coordinates: Polygon[], properties?: GeoJsonProperties): Feature {
  return feature({ type: 'MultiPolygon', coordinates }, properties);
}

export function geoJson(
  features: Feature[],
  options?: Omit<GeoJSONSourceSpecification, 'type' | 'data'>,
): GeoJSONSourceSpecification {
  return { type: 'geojson', data: { type: 'FeatureCollection', features }, ...options };
}

/** A layer's filter for the features whose `kind` property is one of these. */
export function ofKind(...kinds: string[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}
