import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { hourBars, monthBars, tallestBar, type Bar } from '../../../utils/tornadoes/chartBars';
import type { PlaceStory } from '../../../utils/tornadoes/placeStory';
import { usePlaceStory } from '../../shared/history/usePlaceStory';
import { useWording } from '../../shared/hooks/useWording';
import { spacing } from '../../shared/theme/theme';
import { BarChart } from '../BarChart';
import { SearchNotices, type SearchProps } from '../SearchNotices';
import { TornadoRow } from '../TornadoRow';
import { StorySection } from './StorySection';

function ChartSection({ subject, bars }: { subject: 'season' | 'timeOfDay'; bars: Bar[] }): ReactNode {
  const { t } = useWording();
  const title = t(`story:${subject}.title`);
  const peak = tallestBar(bars);
  return (
    <StorySection title={title} remark={peak && t(`story:${subject}.peak`, { period: peak.name })}>
      <View style={styles.chart}>
        <BarChart label={title} bars={bars} height={44} />
      </View>
    </StorySection>
  );
}

function Story({ closest, strongest, latest, today, onThisDay, byMonth, byHour }: PlaceStory): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const day = format.day(today, 'monthDay');
  return (
    <>
      <StorySection title={t('story:closest')}>
        <TornadoRow tornado={closest.tornado} distanceKm={closest.distanceKm} />
      </StorySection>
      {strongest && (
        <StorySection title={t('story:strongest')}>
          <TornadoRow tornado={strongest} />
        </StorySection>
      )}
      <StorySection title={t('story:latest')}>
        <TornadoRow tornado={latest} />
      </StorySection>
      <ChartSection subject="season" bars={monthBars(wording, byMonth)} />
      <ChartSection subject="timeOfDay" bars={hourBars(wording, byHour)} />
      <StorySection
        title={t('story:onThisDay')}
        remark={onThisDay.length > 0 ? day : t('story:noneOnThisDay', { day })}
      >
        {onThisDay.map(tornado => (
          <TornadoRow key={tornado.id} tornado={tornado} />
        ))}
      </StorySection>
    </>
  );
}

/** The story of the search's centre, told from the tornadoes that pass the filters. */
export function StoryView({
  search,
  onChange,
  timeZone = 'UTC',
}: SearchProps & { timeZone?: string }): ReactNode {
  const story = usePlaceStory(search, timeZone);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <SearchNotices search={search} onChange={onChange} />
      {story && <Story {...story} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  chart: { paddingHorizontal: spacing.gutter },
});
