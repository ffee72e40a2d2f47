import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectShownPlace } from '../../store/places/placeSelectors';
import { deferred } from '../shared/components/deferred';
import { PlaceHome } from './PlaceHome';

const FirstRun = deferred(async () => (await import('./FirstRun')).FirstRun);

export function HomeScreen(): ReactNode {
  const place = useAppSelector(selectShownPlace);
  return place === null ? <FirstRun /> : <PlaceHome place={place} />;
}
