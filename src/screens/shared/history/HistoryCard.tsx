import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Locality } from '../../../utils/places/place';
import { FIRST_YEAR } from '../../../utils/tornadoes/recordCoverage';
import { recordsEnd } from '../../../utils/tornadoes/searchNotes';
import { SEARCH_RADIUS_KM } from '../../../utils/tornadoes/searchRadius';
import { Card } from '../components/Card';
import { Fill } from '../components/Fill';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useWording } from '../hooks/useWording';
import { spacing } from '../theme/theme';
import { HistoryDisc } from './HistoryDisc';
import { HistoryFacts } from './HistoryFacts';
import { useArchiveSearch } from './useArchiveSearch';

export function HistoryCard({ place: { lat, lon, timeZone } }: { place: Locality }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useNavigation();
  const query = useMemo(
    () => ({ near: { centre: { lat, lon }, radiusKm: SEARCH_RADIUS_KM.standard } }),
    [lat, lon],
  );
  const search = useArchiveSearch(query);
  if (search?.query !== query) return null;

  const { matches, countries } = search;
  const radius = format.distance(query.near.radiusKm).text;
  const touchesCanada = countries.includes('CA');
  return (
    <Card
      look="sky"
      testID="history-card"
      onPress={() => navigation.navigate('Tabs', { screen: 'Explorer', params: { view: 'story' } })}
      style={styles.card}
    >
      <Row gap="lg">
        <HistoryDisc matches={matches} near={query.near} />
        <Fill style={styles.heading}>
          <Row>
            <Fill>
              <Text variant="overline" color="textSecondary">
                {t('story:cardTitle')}
              </Text>
            </Fill>
            <Icon name="chevron-right" size={18} />
          </Row>
          <Row wrap gap="xs" style={styles.total}>
            <Text variant="stat">{format.number(matches.count)}</Text>
            <Text variant="footnote" color="textSecondary">
              {t(touchesCanada ? 'story:within' : 'story:withinSince', { radius, year: FIRST_YEAR })}
            </Text>
          </Row>
        </Fill>
      </Row>
      <HistoryFacts search={search} timeZone={timeZone} />
      <Text variant="caption" color="textSecondary">
        {recordsEnd(wording, search)}
        {touchesCanada && `\n${t('tornadoes:incomplete')}. ${t('story:coverage.canadianGaps')}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { gap: spacing.xs },
  total: { alignItems: 'baseline', rowGap: 0 },
});
