import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectShownPlace } from '../../store/places/placeSelectors';
import { NoPlace } from '../shared/components/NoPlace';
import { Screen } from '../shared/components/Screen';
import { ScreenHeader } from '../shared/components/ScreenHeader';
import { useWording } from '../shared/hooks/useWording';
import { Disclaimer } from './Disclaimer';
import { PlacePotential } from './PlacePotential';

export function PotentialScreen(): ReactNode {
  const { t } = useWording();
  const place = useAppSelector(selectShownPlace);
  return (
    <Screen>
      {place ? (
        <PlacePotential key={place.id} place={place} />
      ) : (
        <>
          <ScreenHeader title={t('potential:title')} />
          <NoPlace detail={t('potential:noPlace')} />
        </>
      )}
      <Disclaimer />
    </Screen>
  );
}
