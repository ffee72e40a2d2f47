import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Wording } from '../../../utils/i18n/wording';
import { totalDeaths } from '../../../utils/tornadoes/matchTotals';
import { recordsEnd } from '../../../utils/tornadoes/searchNotes';
import { deathCount, outbreakDays } from '../../../utils/tornadoes/tornadoWording';
import { Fill } from '../../shared/components/Fill';
import { Row } from '../../shared/components/Row';
import { Text } from '../../shared/components/Text';
import type { ArchiveSearch } from '../../shared/history/useArchiveSearch';
import { useWording } from '../../shared/hooks/useWording';
import { spacing } from '../../shared/theme/theme';
import { TimelineChart } from './TimelineChart';

function whatWasCounted(
  wording: Wording,
  { query, matches: { count }, outbreak }: ArchiveSearch,
  placeName?: string,
): string {
  const { t } = wording;
  if (query.near)
    return t('explorer:total.near', { count, place: placeName ?? t('explorer:total.thisPoint') });
  const hasDates = (query.from ?? query.to) !== undefined;
  if (outbreak && !hasDates)
    return t('explorer:total.outbreak', { count, days: outbreakDays(wording, outbreak) });
  return t(query.outbreakId === undefined ? 'explorer:total.everywhere' : 'explorer:total.outbreaks', {
    count,
  });
}

export function SearchTotals({
  search,
  placeName,
}: {
  search: ArchiveSearch;
  placeName?: string;
}): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { matches } = search;
  const deaths = useMemo(() => totalDeaths(matches), [matches]);
  return (
    <View style={styles.totals}>
      <Row style={styles.figures}>
        <View accessible aria-live="polite" testID="explorer-count" style={styles.count}>
          <Text variant="display">{format.number(matches.count)} </Text>
          <Text variant="label">{whatWasCounted(wording, search, placeName)} </Text>
          <Text variant="footnote" color="textSecondary">
            {deaths > 0
              ? t('explorer:total.deaths', { deaths: deathCount(wording, deaths) })
              : t('explorer:total.noDeaths')}
          </Text>
        </View>
        <Fill>
          <TimelineChart search={search} />
        </Fill>
      </Row>
      <Text variant="caption" color="textTertiary">
        {recordsEnd(wording, search)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: 2, paddingHorizontal: spacing.gutter },
  figures: { alignItems: 'flex-end' },
  count: { minWidth: '46%', maxWidth: '55%' },
});
