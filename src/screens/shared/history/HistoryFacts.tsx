import type { ReactNode } from 'react';
import { distanceAway } from '../../../utils/tornadoes/distanceAway';
import type { TornadoRecord } from '../../../utils/tornadoes/tornado';
import { Fill } from '../components/Fill';
import { RatingBadge } from '../components/RatingBadge';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useWording } from '../hooks/useWording';
import type { ArchiveSearch } from './useArchiveSearch';
import { usePlaceStory } from './usePlaceStory';

interface FactProps {
  label: string;
  tornado: TornadoRecord;
  /** Its date, unless set. */
  value?: string;
}

function Fact({ label, tornado, value }: FactProps): ReactNode {
  const { format } = useWording();
  return (
    <Row>
      <RatingBadge rating={tornado.rating} scale="small" />
      <Fill>
        <Text variant="footnote" color="textSecondary">
          {label} · <Text variant="label">{value ?? format.date(tornado.startTimeMs, tornado.timeZone)}</Text>
        </Text>
      </Fill>
    </Row>
  );
}

/** A place's story, in a line for each tornado that stands out. */
export function HistoryFacts({ search, timeZone }: { search: ArchiveSearch; timeZone: string }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const story = usePlaceStory(search, timeZone);
  if (story === null) return null;
  const { strongest, closest, latest, onThisDay } = story;
  return (
    <>
      {strongest && <Fact label={t('story:strongest')} tornado={strongest} />}
      <Fact
        label={t('story:closest')}
        tornado={closest.tornado}
        value={distanceAway(wording, closest.distanceKm)}
      />
      <Fact label={t('story:latest')} tornado={latest} />
      {onThisDay[0] && <Fact label={t('story:onThisDay')} tornado={onThisDay[0]} />}
    </>
  );
}
