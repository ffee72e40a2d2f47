import type { Ref } from 'react';

export interface MapHostHandle {
  post(message: string): void;
}

/** The view that runs the map page: a WebView on a phone, an iframe in a browser. */
export interface MapHostProps {
  ref: Ref<MapHostHandle>;
  html: string;
  title: string;
  onMessage: (message: string) => void;
}

export interface MapTiles {
  standard: string | null;
}
