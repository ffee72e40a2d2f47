import type { Point } from '../../utils/geo/point';
import type { TabRoutes } from '../navigation/routes';

/** All of Explorer's state that is worth a link. It lives in the route, so the address always shows it. */
export type ExplorerParams = NonNullable<TabRoutes['Explorer']>;

export interface ParamsProps {
  params: ExplorerParams;
  /** Merges into the params. Undefined clears one. */
  onChange: (changes: ExplorerParams) => void;
}

/** The changes that explore around a point, or with none around the shown place. Filters are kept. */
export function centredOn({ lat, lon }: Partial<Point>, { radius }: ExplorerParams): ExplorerParams {
  return { lat, lon, radius: radius === 'all' ? undefined : radius, outbreak: undefined };
}
