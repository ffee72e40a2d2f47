import type { ReactNode } from 'react';
import { dayAndTime } from '../../../utils/i18n/dayAndTime';
import { joinFacts } from '../../../utils/i18n/wording';
import { MINUTE_MS } from '../../../utils/time/durations';
import { failureOf, fetchedOf } from '../../../utils/time/reading';
import { useNow } from '../hooks/useClockSelector';
import type { LiveReading } from '../hooks/useFeed';
import { useWording } from '../hooks/useWording';
import type { IconName } from './Icon';
import { Loading } from './Loading';
import { Notice, type NoticeLook } from './Notice';
import { RetryButton } from './RetryButton';

/** Longer than a routine refresh of alerts or weather, which should not make the screen jump. */
const OVERDUE_MS = 16 * MINUTE_MS;

interface Props<Value> {
  reading: LiveReading<Value>;
  /** Names what failed, such as "Alerts not checked". */
  failureTitle: string;
  /** The place's zone, for the time of the last good value. */
  timeZone: string;
  icon?: IconName;
  look?: NoticeLook;
  /** Shown until there is a value or a failure. A spinner unless set. */
  placeholder?: ReactNode;
  children?: (value: Value) => ReactNode;
}

/** Shows live data in each of its states: loading, current, old under its time, stale under its failure, or failed. */
export function ReadingView<Value>({
  reading,
  failureTitle,
  timeZone,
  icon,
  look,
  placeholder = <Loading />,
  children,
}: Props<Value>): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const nowMs = useNow(MINUTE_MS);
  const fetched = fetchedOf(reading.state);
  const failure = failureOf(reading.state);
  if (reading.state.status === 'loading') return placeholder;

  const lastChecked =
    fetched && t('common:lastChecked', { time: dayAndTime(wording, fetched.fetchedAtMs, nowMs, timeZone) });
  const isOverdue =
    reading.state.status === 'unconfirmed' && Math.abs(nowMs - reading.state.fetchedAtMs) > OVERDUE_MS;
  return (
    <>
      {isOverdue && <Notice icon="update" look={look} detail={joinFacts(t('common:loading'), lastChecked)} />}
      {failure && (
        <Notice
          testID="source-failure"
          icon={icon ?? (failure.kind === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline')}
          look={look}
          title={failureTitle}
          detail={joinFacts(t(`common:failure.${failure.kind}`), lastChecked)}
        >
          {failure.kind !== 'notCovered' && (
            <RetryButton onRetry={reading.refresh} isBusy={reading.isChecking} />
          )}
        </Notice>
      )}
      {fetched && children?.(fetched.value)}
    </>
  );
}
