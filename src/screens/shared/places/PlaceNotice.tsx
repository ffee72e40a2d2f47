import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { followDevice } from '../../../store/places/locationThunks';
import { selectActivePlace } from '../../../store/places/placeSelectors';
import { linkedPlaceClosed } from '../../../store/places/placesSlice';
import { Button } from '../components/Button';
import { Notice, type NoticeLook } from '../components/Notice';
import { RetryButton } from '../components/RetryButton';
import { useWording } from '../hooks/useWording';
import { useServices } from '../services';

/** Says so when the shown place may not be where the user thinks: a link's point, or an old fix. */
export function PlaceNotice({ look }: { look?: NoticeLook }): ReactNode {
  const { t } = useWording();
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const active = useAppSelector(selectActivePlace);
  const { linked, locationProblem } = useAppSelector(state => state.places);

  if (active === null) return null;
  if (linked !== null) {
    return (
      <Notice icon="link-variant" look={look} detail={t('common:link.showing')}>
        <Button
          look="text"
          label={t('common:link.backTo', { place: active.name })}
          onPress={() => dispatch(linkedPlaceClosed())}
        />
      </Notice>
    );
  }
  if (!active.isCurrent || locationProblem === null) return null;
  return (
    <Notice icon="crosshairs-question" look={look} detail={t('search:location.notUpdated')}>
      {locationProblem === 'denied' ? (
        <Button
          look="text"
          label={t('search:location.openSettings')}
          onPress={() => location.openSettings()}
        />
      ) : (
        <RetryButton onRetry={() => dispatch(followDevice())} />
      )}
    </Notice>
  );
}
