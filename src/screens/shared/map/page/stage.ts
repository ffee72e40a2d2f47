import type { MapLibreMap } from 'maplibre-gl';
import type { MapPress, PageInput, TileStatus } from '../protocol';

export interface PageState extends PageInput {
  tileStatus: TileStatus;
}

type Part = keyof PageState;

/** What each layer of the page is given: the map, and what it is to show. */
export interface Stage {
  map: MapLibreMap;
  state: Readonly<PageState>;
  /** Calls the listener now, and again whenever one of the parts changes. */
  watch: (parts: Part[], listener: (state: PageState) => void) => void;
  /** For things that are drawn without features: each gives the ids that a press hits. */
  pressFinders: ((press: Omit<MapPress, 'ids'>) => string[])[];
  update: (changes: Partial<PageState>) => void;
}

export function createStage(map: MapLibreMap, input: PageInput): Stage {
  const state: PageState = { ...input, tileStatus: {} };
  const watchers: Parameters<Stage['watch']>[] = [];
  return {
    map,
    state,
    pressFinders: [],
    watch(parts, listener) {
      watchers.push([parts, listener]);
      listener(state);
    },
    update(changes) {
      Object.assign(state, changes);
      for (const [parts, listener] of watchers) if (parts.some(part => part in changes)) listener(state);
    },
  };
}
