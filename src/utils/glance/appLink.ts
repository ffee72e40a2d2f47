import type { Point } from '../geo/point';

export const APP_SCHEME = 'stormwake://';

/** A link into the app, from the parts of its path. */
export function appLink(path: string[], point?: Point): string {
  return (
    APP_SCHEME + path.map(encodeURIComponent).join('/') + (point ? `?lat=${point.lat}&lon=${point.lon}` : '')
  );
}
