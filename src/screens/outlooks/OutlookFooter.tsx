import type { ReactNode } from 'react';
import { dayAndTime } from '../../utils/i18n/dayAndTime';
import type { Outlook } from '../../utils/outlooks/outlook';
import { MINUTE_MS } from '../../utils/time/durations';
import { Fill } from '../shared/components/Fill';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { useNow } from '../shared/hooks/useClockSelector';
import { useWording } from '../shared/hooks/useWording';
import { spacing, themedStyles } from '../shared/theme/theme';
import { DiscussionButton } from './DiscussionButton';

/** When the outlook was issued and what period it covers, with the way to its discussion. */
export function OutlookFooter({ outlook, timeZone }: { outlook: Outlook; timeZone: string }): ReactNode {
  const wording = useWording();
  const nowMs = useNow(MINUTE_MS);
  const { t, format } = wording;
  const { issuedAtMs, validFromMs, validToMs } = outlook;
  const weekdayTime = (timeMs: number): string =>
    `${format.date(timeMs, timeZone, 'weekday')} ${format.time(timeMs, timeZone)}`;
  return (
    <Row style={useStyles().footer}>
      <Fill>
        <Text variant="label">
          {t('outlooks:issued', { time: dayAndTime(wording, issuedAtMs, nowMs, timeZone) })}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t('outlooks:valid', { from: weekdayTime(validFromMs), to: weekdayTime(validToMs) })}
        </Text>
      </Fill>
      <DiscussionButton outlook={outlook} timeZone={timeZone} />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: {
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.sm + 2,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
