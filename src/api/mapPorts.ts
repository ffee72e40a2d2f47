import type { Ref } from 'react';
import type { Bounds } from '../utils/geo/point';

export interface MapHostHandle {
  post(message: string): void;
}

/** The view that runs the map page: a WebView on a phone, an iframe in a browser. */
export interface MapHostProps {
  ref: Ref<MapHostHandle>;
  html: string;
  title: string;
  onMessage: (message: string) => void;
  /** The page could not load, or the system ended its process. */
  onLost: () => void;
}

export interface TileLayer {
  /** A tile template. For streets, the address of a TileJSON. */
  address: string;
  maxZoom: number;
  bounds?: Bounds;
  /** `short` stands on the map, and opens `full`. */
  credit: { short: string; full: string };
}

export type RadarService = 'mrms' | 'geomet';

/** All that the map page may load. It can reach no host that is not named here. */
export interface MapTiles {
  /** OpenMapTiles vector tiles. Without them, the standard map is the bundled one. */
  streets: TileLayer | null;
  /** The first covers the world. Any others are sharper, lie above it and may have gaps. */
  imagery: [TileLayer, ...TileLayer[]];
  /** Terrarium elevation tiles of 512 pixels. */
  terrain: TileLayer;
  /** Each address also takes {time}. */
  liveRadar: Record<RadarService, TileLayer>;
  /** Its address also takes {product} and {time}. */
  pastRadar: TileLayer;
}
