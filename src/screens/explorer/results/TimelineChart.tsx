import { useMemo, type ReactNode } from 'react';
import type { Matches } from '../../../utils/tornadoes/catalogue/matches';
import { hourBars, timelineBars } from '../../../utils/tornadoes/chartBars';
import { countsByHour } from '../../../utils/tornadoes/matchTotals';
import { timelineOf } from '../../../utils/tornadoes/timeline';
import { useWording } from '../../shared/hooks/useWording';
import { BarChart } from '../BarChart';

/** The matches over time. Those of a single day are shown by the hour. */
export function TimelineChart({ matches }: { matches: Matches }): ReactNode {
  const wording = useWording();
  const bars = useMemo(() => {
    const timeline = timelineOf(matches.column('day'));
    return timeline.periods.length === 1
      ? hourBars(wording, countsByHour(matches))
      : timelineBars(wording, timeline);
  }, [matches, wording]);
  return bars.length > 0 && <BarChart label={wording.t('explorer:timeline.label')} bars={bars} height={42} />;
}
