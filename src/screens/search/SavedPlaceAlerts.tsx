import type { ReactNode } from 'react';
import { threatTitle } from '../../utils/alerts/alertWording';
import type { Place } from '../../utils/places/place';
import { alertColors } from '../shared/alerts/alertColors';
import { useAlerts } from '../shared/alerts/useAlerts';
import { Tag } from '../shared/components/Tag';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';

/** A saved place's gravest alert, and whether its alerts could be checked. */
export function SavedPlaceAlerts({ place }: { place: Place }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { threat, alerts, isAllClear, failure, nearbyFailure } = useAlerts(place);
  const gravest = threat?.alert ?? alerts[0];

  function checkText(): string | null {
    if (failure) return t('alerts:notChecked');
    if (nearbyFailure) return t('alerts:nearby.notChecked');
    return gravest ? null : t(isAllClear ? 'alerts:none' : 'search:checkingAlerts');
  }

  const check = checkText();
  return (
    <>
      {gravest && (
        <Tag
          look="stamp"
          label={threat ? threatTitle(wording, threat) : gravest.event}
          {...alertColors(gravest, 'dark')}
        />
      )}
      {check !== null && (
        <Text variant="footnote" color="textOnSky">
          {check}
        </Text>
      )}
    </>
  );
}
