import type { ReactNode } from 'react';
import type { StackProps } from '../navigation/routes';
import { Loading } from '../shared/components/Loading';
import { Notice } from '../shared/components/Notice';
import { usePlaceAt } from '../shared/hooks/usePlaceAt';
import { useWording } from '../shared/hooks/useWording';
import { TornadoNotFound } from '../shared/warnings/TornadoNotFound';
import { useTornado } from '../shared/warnings/useTornado';
import { EventHeading } from './EventHeading';
import { EventLayout } from './EventLayout';
import { EventMap } from './EventMap';
import { LinkedPlaceNote } from './LinkedPlaceNote';
import { OfficialAccount } from './OfficialAccount';
import { RecordRows } from './RecordRows';
import { ReplayButtons } from './ReplayButtons';
import { StatGrid } from './StatGrid';
import { WarningSections } from './WarningSections';

export function EventScreen({ route }: StackProps<'Event'>): ReactNode {
  const { t } = useWording();
  const event = useTornado(route.params.id);
  const { status, place } = usePlaceAt(route.params);
  if (event === undefined) return <Loading />;
  if (event === null) return <TornadoNotFound />;

  return (
    <EventLayout
      map={<EventMap event={event} place={place} />}
      heading={<EventHeading event={event} />}
      footer={<ReplayButtons link={route.params} />}
    >
      {place && <LinkedPlaceNote event={event} place={place} />}
      {status === 'outside' && (
        <Notice icon="map-marker-off-outline" detail={t('common:link.outsideCoverage')} />
      )}
      <StatGrid event={event} />
      <RecordRows event={event} />
      <OfficialAccount eventId={event.id} />
      <WarningSections event={event} />
    </EventLayout>
  );
}
