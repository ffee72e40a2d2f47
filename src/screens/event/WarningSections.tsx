import { useMemo, type ReactNode } from 'react';
import { passageOf } from '../../utils/replay/passage';
import { hasPolygonsOnRecord } from '../../utils/replay/warnings/warningSearch';
import type { TornadoEvent } from '../../utils/tornadoes/tornado';
import { useWording } from '../shared/hooks/useWording';
import { useHistoricWarnings } from '../shared/warnings/useHistoricWarnings';
import { WarningsView } from '../shared/warnings/WarningsView';
import { LeadTimeCard } from './LeadTimeCard';
import { Section } from './Section';
import { TownList } from './TownList';

/** How well a tornado was warned. Where polygons are not on record, it says only that. */
export function WarningSections({ event }: { event: TornadoEvent }): ReactNode {
  const { t } = useWording();
  const reading = useHistoricWarnings(event);
  const passage = useMemo(() => passageOf(event), [event]);
  return (
    <Section title={t(hasPolygonsOnRecord(event) ? 'event:lead.title' : 'event:warnings')}>
      <WarningsView reading={reading} timeZone={event.timeZone}>
        {warnings => (
          <>
            <LeadTimeCard event={event} passage={passage} warnings={warnings} />
            <TownList eventId={event.id} passage={passage} warnings={warnings} />
          </>
        )}
      </WarningsView>
    </Section>
  );
}
