import { useState, type ReactNode } from 'react';
import { joinFacts } from '../../utils/i18n/wording';
import { placeLabel, type Place } from '../../utils/places/place';
import { AlertBanner } from '../shared/alerts/AlertBanner';
import { IconButton } from '../shared/components/IconButton';
import { Loading } from '../shared/components/Loading';
import { ReadingView } from '../shared/components/ReadingView';
import { ScreenHeader } from '../shared/components/ScreenHeader';
import { ScrollColumn } from '../shared/components/ScrollColumn';
import { useWording } from '../shared/hooks/useWording';
import { PlaceNotice } from '../shared/places/PlaceNotice';
import { usePotential } from '../shared/potential/usePotential';
import { AboutSheet } from './AboutSheet';
import { ScoreDetails } from './ScoreDetails';

export function PlacePotential({ place }: { place: Place }): ReactNode {
  const { t, format } = useWording();
  const { potential, problem, refresh } = usePotential(place);
  const [isExplaining, setIsExplaining] = useState(false);
  const updated =
    potential && t('potential:updated', { time: format.zonedTime(potential.computedAtMs, place.timeZone) });
  const notice = problem && <ReadingView {...problem} timeZone={place.timeZone} />;
  return (
    <>
      <ScreenHeader title={t('potential:title')} subtitle={joinFacts(placeLabel(place), updated)}>
        <IconButton
          icon="information-outline"
          label={t('potential:about.title')}
          onPress={() => setIsExplaining(true)}
        />
      </ScreenHeader>
      <ScrollColumn onRefresh={refresh}>
        <PlaceNotice />
        <AlertBanner place={place} />
        {potential ? (
          <ScoreDetails potential={potential} place={place} notice={notice} />
        ) : (
          (notice ?? <Loading />)
        )}
      </ScrollColumn>
      {isExplaining && <AboutSheet onClose={() => setIsExplaining(false)} />}
    </>
  );
}
