export interface Point {
  lat: number;
  lon: number;
}

/** A vertex in GeoJSON order. */
export type Position = [lon: number, lat: number];

/** An outer ring, then its holes. Each ring ends on its first vertex. */
export type Polygon = Position[][];

export type Bounds = [west: number, south: number, east: number, north: number];

export function toPosition({ lat, lon }: Point): Position {
  return [lon, lat];
}

export function toPoint([lon, lat]: Position): Point {
  return { lat, lon };
}

/** Coarsens a point, so that a request or a link carries no more of a position than it needs. */
export function roundPoint({ lat, lon }: Point, decimals: number): Point {
  return { lat: Number(lat.toFixed(decimals)), lon: Number(lon.toFixed(decimals)) };
}
