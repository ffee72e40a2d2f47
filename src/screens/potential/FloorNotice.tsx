import type { ReactNode } from 'react';
import type { NearbyWarning } from '../../utils/alerts/alertSummary';
import { gapDistance } from '../../utils/i18n/gapDistance';
import type { Wording } from '../../utils/i18n/wording';
import type { Place } from '../../utils/places/place';
import { FLOOR_SCORE } from '../../utils/potential/warningFloor';
import { Notice } from '../shared/components/Notice';
import { useWording } from '../shared/hooks/useWording';

function reason(wording: Wording, distanceKm: number | null, place: string): string {
  const facts = { place, score: FLOOR_SCORE };
  if (distanceKm === null) return wording.t('potential:floor.near', facts);
  if (distanceKm === 0) return wording.t('potential:floor.here', facts);
  return wording.t('potential:floor.away', { ...facts, distance: gapDistance(wording, distanceKm).text });
}

export function FloorNotice({ floor, place }: { floor: NearbyWarning; place: Place }): ReactNode {
  return <Notice icon="arrow-expand-up" detail={reason(useWording(), floor.distanceKm, place.name)} />;
}
