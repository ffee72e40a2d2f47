import type { ReactNode } from 'react';
import { compassPoint } from '../../utils/geo/compass';
import { bearingDeg, distanceKm } from '../../utils/geo/distance';
import { gapDistance } from '../../utils/i18n/gapDistance';
import { placeLabel, type Place } from '../../utils/places/place';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { useCitySearch } from '../shared/places/useCitySearch';

/** A point saved from the map bears a town's name. This tells it from the town, and from the next farm. */
export function OffsetFromTown({ place }: { place: Place }): ReactNode {
  const wording = useWording();
  const label = placeLabel(place);
  const [town] = (useCitySearch(label) ?? [])
    .filter(city => placeLabel(city) === label)
    .sort((a, b) => distanceKm(a, place) - distanceKm(b, place));
  if (town === undefined || distanceKm(town, place) === 0) return null;
  return (
    <Text variant="footnote" color="textOnSky">
      {wording.t('search:offset', {
        distance: gapDistance(wording, distanceKm(town, place)).text,
        direction: compassPoint(bearingDeg(town, place), 8),
      })}
    </Text>
  );
}
