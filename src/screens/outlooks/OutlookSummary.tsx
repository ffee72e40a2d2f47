import type { ReactNode } from 'react';
import { caveatOf, describeRisk } from '../../utils/outlooks/describeRisk';
import { hasExpired, type Outlook } from '../../utils/outlooks/outlook';
import { riskAt } from '../../utils/outlooks/riskAt';
import type { Place } from '../../utils/places/place';
import { MINUTE_MS } from '../../utils/time/durations';
import { Text } from '../shared/components/Text';
import { useNow } from '../shared/hooks/useClockSelector';
import { useWording } from '../shared/hooks/useWording';
import { HatchingKey } from './HatchingKey';
import { LevelScale } from './LevelScale';
import { RiskBanner } from './RiskBanner';

export function OutlookSummary({ outlook, place }: { outlook: Outlook; place: Place }): ReactNode {
  const wording = useWording();
  const nowMs = useNow(MINUTE_MS);
  const risk = hasExpired(outlook, nowMs) ? null : riskAt(outlook, place);
  const caveat = caveatOf(outlook, place.timeZone, nowMs, wording);
  return (
    <>
      <RiskBanner outlook={outlook} risk={risk} description={describeRisk(outlook, place, nowMs, wording)} />
      {caveat !== null && (
        <Text variant="footnote" color="textSecondary">
          {caveat}
        </Text>
      )}
      <LevelScale outlook={outlook} risk={risk} />
      <HatchingKey outlook={outlook} />
    </>
  );
}
