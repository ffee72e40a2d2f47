import type { ReactNode } from 'react';
import type { Outlook } from '../../utils/outlooks/outlook';
import { riskAt } from '../../utils/outlooks/riskAt';
import type { Place } from '../../utils/places/place';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { HatchingKey } from './HatchingKey';
import { LevelScale } from './LevelScale';
import { RiskBanner } from './RiskBanner';

export function OutlookSummary({ outlook, place }: { outlook: Outlook; place: Place }): ReactNode {
  const { t } = useWording();
  const risk = riskAt(outlook, place);
  return (
    <>
      <RiskBanner outlook={outlook} place={place} risk={risk} />
      {outlook.layer === 'anySevere' && (
        <Text variant="footnote" color="textSecondary">
          {t('outlooks:dayThree')}
        </Text>
      )}
      <LevelScale outlook={outlook} risk={risk} />
      <HatchingKey outlook={outlook} />
    </>
  );
}
