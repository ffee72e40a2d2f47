import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../../utils/i18n/wording';
import type { TornadoRecord } from '../../../utils/tornadoes/tornado';
import { distanceAway } from '../../../utils/tornadoes/tornadoWording';
import { Fill } from '../components/Fill';
import { RatingBadge } from '../components/RatingBadge';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useWording } from '../hooks/useWording';
import type { ArchiveSearch } from './useArchiveSearch';
import { usePlaceStory } from './usePlaceStory';

function Fact({ label, tornado }: { label: string; tornado: TornadoRecord }): ReactNode {
  const { format } = useWording();
  return (
    <Row>
      <RatingBadge rating={tornado.rating} scale="small" />
      <Fill>
        <Text variant="footnote" color="textSecondary">
          {label}
        </Text>
      </Fill>
      <Text variant="label">{format.date(tornado.startTimeMs, tornado.timeZone)}</Text>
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
    <View style={styles.facts}>
      {strongest && <Fact label={t('story:strongest')} tornado={strongest} />}
      <Fact
        label={joinFacts(t('story:closest'), distanceAway(wording, closest.distanceKm))}
        tornado={closest.tornado}
      />
      <Fact label={t('story:latest')} tornado={latest} />
      {onThisDay[0] && <Fact label={t('story:onThisDay')} tornado={onThisDay[0]} />}
    </View>
  );
}

const styles = StyleSheet.create({ facts: { gap: 6 } });
