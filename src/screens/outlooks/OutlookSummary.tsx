import type { ReactNode } from 'react';
import type { Outlook } from '../../utils/outlooks/outlook';
import { riskAt } from '../../utils/outlooks/riskAt';
import type { Place } from '../../utils/places/place';
import { Divider } from '../shared/components/Divider';
import { Fill } from '../shared/components/Fill';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { DiscussionButton } from './DiscussionButton';
import { HatchingKey } from './HatchingKey';
import { LevelScale } from './LevelScale';
import { RiskBanner } from './RiskBanner';

export function OutlookSummary({ outlook, place }: { outlook: Outlook; place: Place }): ReactNode {
  const { t, format } = useWording();
  const { timeZone } = place;
  const { issuedAtMs, validFromMs, validToMs } = outlook;
  const risk = riskAt(outlook, place);
  const weekdayTime = (timeMs: number): string =>
    `${format.date(timeMs, timeZone, 'weekday')} ${format.time(timeMs, timeZone)}`;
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
      <Divider />
      <Row>
        <Fill>
          <Text variant="label">
            {t('outlooks:issued', {
              date: format.date(issuedAtMs, timeZone, 'monthDay'),
              time: format.zonedTime(issuedAtMs, timeZone),
            })}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {t('outlooks:valid', { from: weekdayTime(validFromMs), to: weekdayTime(validToMs) })}
          </Text>
        </Fill>
        <DiscussionButton outlook={outlook} timeZone={timeZone} />
      </Row>
    </>
  );
}
