import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { touchdownHistogram } from '../../../utils/replay/outbreakProgress';
import type { Passage } from '../../../utils/replay/passage';
import type { Timeline } from '../../../utils/replay/timeline';
import { themedStyles } from '../../shared/theme/theme';

const BARS = 60;
const HEIGHT = 24;

interface Props {
  passages: Passage[];
  timeline: Timeline;
}

/** Touchdowns along the timeline. */
export const ActivityHistogram = memo(function ActivityHistogram({ passages, timeline }: Props): ReactNode {
  const styles = useStyles();
  const counts = touchdownHistogram(passages, timeline, BARS);
  const most = Math.max(...counts);
  return (
    <View style={styles.chart}>
      {counts.map((count, index) => (
        <View key={index} style={[styles.bar, { height: Math.ceil((count / most) * HEIGHT) }]} />
      ))}
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 1, height: HEIGHT },
  bar: { flex: 1, borderRadius: 1, backgroundColor: colors.chartNeutral },
}));
