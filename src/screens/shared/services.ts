import { createContext, useContext, type ComponentType } from 'react';
import type { ViewProps } from 'react-native';
import type { Sources } from '../../api/createSources';
import type { ModelChains } from '../../api/feeds/modelChains';
import type { MapHostProps, MapTiles } from '../../api/mapPorts';
import type { Ports } from '../../api/ports';

/** What an entry point hands to the app. */
export interface Services extends Ports {
  modelChains: ModelChains;
  tiles: MapTiles;
  MapHost: ComponentType<MapHostProps>;
  /** A view that keeps its content above the on-screen keyboard. */
  KeyboardAvoider: ComponentType<ViewProps>;
}

export const ServicesContext = createContext<(Services & Sources) | null>(null);

export function useServices(): Services & Sources {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices was called outside App');
  return services;
}
