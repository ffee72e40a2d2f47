import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Place } from '../../utils/places/place';
import { AlertCheckNotice } from '../shared/alerts/AlertCheckNotice';
import { ThreatBanner } from '../shared/alerts/ThreatBanner';
import { useAlerts } from '../shared/alerts/useAlerts';
import { Button } from '../shared/components/Button';
import { EmptyState } from '../shared/components/EmptyState';
import { Loading } from '../shared/components/Loading';
import { Notice } from '../shared/components/Notice';
import { ScrollColumn } from '../shared/components/ScrollColumn';
import { useWording } from '../shared/hooks/useWording';
import { AlertBody } from './AlertBody';
import { useFollowedAlert } from './useFollowedAlert';

export function AlertDetail({ id, place }: { id: string; place: Place }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const live = useAlerts(place);
  const followed = useFollowedAlert(id, place, live);
  const { alert, change } = typeof followed === 'string' ? {} : followed;
  const isOver = followed === 'missing' || alert?.status === 'expired';
  const { threat } = live;
  // The end of one alert must not read as an all-clear, nor a lesser one keep a new warning out of sight.
  const showsThreat =
    threat !== null && threat.alert.id !== alert?.id && (isOver || threat.kind === 'warning');

  const seeCurrent = (
    <Button
      look="tonal"
      label={t('alerts:detail.seeCurrent')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true })}
    />
  );
  return (
    <ScrollColumn onRefresh={live.refresh}>
      {showsThreat && <ThreatBanner threat={threat} timeZone={place.timeZone} />}
      <AlertCheckNotice alerts={live} timeZone={place.timeZone} />
      {followed === 'searching' && live.failure === null && <Loading />}
      {followed === 'missing' && (
        <EmptyState
          icon="clock-remove-outline"
          title={t('alerts:detail.missing.title', { place: place.name })}
          detail={t('alerts:detail.missing.detail')}
        >
          {seeCurrent}
        </EmptyState>
      )}
      {change && (
        <Notice
          icon="update"
          title={t(`alerts:detail.${change}.title`)}
          detail={t(`alerts:detail.${change}.detail`)}
        />
      )}
      {alert?.status === 'expired' && seeCurrent}
      {alert && <AlertBody alert={alert} place={place} isOwn={live.alerts.includes(alert)} />}
    </ScrollColumn>
  );
}
