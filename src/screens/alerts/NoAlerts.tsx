import type { ReactNode } from 'react';
import type { AlertSummary } from '../../utils/alerts/alertSummary';
import { EmptyState } from '../shared/components/EmptyState';
import { Loading } from '../shared/components/Loading';
import { useWording } from '../shared/hooks/useWording';

/** Stands in for an empty list, which is an all-clear only after a successful check. */
export function NoAlerts({ summary }: { summary: AlertSummary }): ReactNode {
  const { t } = useWording();
  if (summary.isAllClear) {
    const noneNearby = t(summary.nearbyFailure ? 'alerts:nearby.notRuledOut' : 'alerts:emptyDetail');
    const detail = summary.nearby.length > 0 ? t('alerts:nearby.stayReady') : noneNearby;
    return <EmptyState icon="bell-outline" title={t('alerts:empty')} detail={detail} />;
  }
  if (summary.failure === null) return <Loading />;
  return <EmptyState icon="help" title={t('alerts:unknown.title')} detail={t('alerts:unknown.detail')} />;
}
