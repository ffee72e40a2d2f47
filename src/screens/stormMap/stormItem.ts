import type { Wording } from '../../utils/i18n/wording';
import type { Place } from '../../utils/places/place';
import type { IconName } from '../shared/components/Icon';
import type { MapArea, MapMarker } from '../shared/map/protocol';

export const STORM_LAYERS = ['warnings', 'discussions', 'reports'] as const;

export type StormLayer = (typeof STORM_LAYERS)[number];

/** A warning, a discussion or a report, as both the map and the lists show it. */
export interface StormItem {
  /** Also the id of its area or marker. */
  id: string;
  icon: IconName;
  title: string;
  facts: string;
  /** Null for a warning, which Alert Detail shows instead. */
  paragraphs: string[] | null;
  area?: MapArea;
  marker?: MapMarker;
}

export interface ItemContext {
  wording: Wording;
  place: Place;
  nowMs: number;
}
