import type { ReactNode } from 'react';
import { joinFacts } from '../../../utils/i18n/wording';
import { failureOf, fetchedOf } from '../../../utils/time/reading';
import type { LiveReading } from '../hooks/useFeed';
import { useWording } from '../hooks/useWording';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Loading } from './Loading';
import { Notice, type NoticeLook } from './Notice';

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

/** Shows live data in each of its states: loading, current, stale under its failure, or failed. */
export function ReadingView<Value>({
  reading,
  failureTitle,
  timeZone,
  icon,
  look,
  placeholder = <Loading />,
  children,
}: Props<Value>): ReactNode {
  const { t, format } = useWording();
  const fetched = fetchedOf(reading.state);
  const failure = failureOf(reading.state);
  if (reading.state.status === 'loading') return placeholder;
  return (
    <>
      {failure && (
        <Notice
          testID="source-failure"
          icon={icon ?? (failure.kind === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline')}
          look={look}
          title={failureTitle}
          detail={joinFacts(
            t(`common:failure.${failure.kind}`),
            fetched && t('common:lastChecked', { time: format.time(fetched.fetchedAtMs, timeZone) }),
          )}
        >
          {failure.kind !== 'notCovered' && (
            <Button
              look="text"
              label={t('common:retry')}
              isBusy={reading.isChecking}
              onPress={() => void reading.refresh()}
            />
          )}
        </Notice>
      )}
      {fetched && children?.(fetched.value)}
    </>
  );
}
