import type { ReactNode } from 'react';
import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import { failureOf } from '../../../utils/time/reading';
import { Notice } from '../components/Notice';
import { ReadingView } from '../components/ReadingView';
import type { LiveReading } from '../hooks/useFeed';
import { useWording } from '../hooks/useWording';

interface Props {
  reading: LiveReading<HistoricWarning[]>;
  timeZone: string;
  children: (warnings: HistoricWarning[]) => ReactNode;
}

/** Shows a tornado's warnings, or why there are none to show. */
export function WarningsView(props: Props): ReactNode {
  const { t } = useWording();
  return failureOf(props.reading.state)?.kind === 'notCovered' ? (
    <Notice
      icon="archive-off-outline"
      title={t('warnings:notOnRecord.title')}
      detail={t('warnings:notOnRecord.detail')}
    />
  ) : (
    <ReadingView {...props} failureTitle={t('warnings:notLoaded')} />
  );
}
