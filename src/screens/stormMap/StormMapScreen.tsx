import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectShownPlace } from '../../store/places/placeSelectors';
import { NoPlace } from '../shared/components/NoPlace';
import { Screen } from '../shared/components/Screen';
import { ScreenHeader } from '../shared/components/ScreenHeader';
import { useWording } from '../shared/hooks/useWording';
import { StormMap } from './StormMap';

export function StormMapScreen(): ReactNode {
  const { t } = useWording();
  const place = useAppSelector(selectShownPlace);
  if (place !== null) return <StormMap place={place} />;
  return (
    <Screen>
      <ScreenHeader title={t('stormMap:title')} />
      <NoPlace detail={t('stormMap:noPlace')} />
    </Screen>
  );
}
