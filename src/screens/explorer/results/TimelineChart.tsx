import { useMemo, type ReactNode } from 'react';
import { hourBars, timelineBars } from '../../../utils/tornadoes/chartBars';
import { countByPeriod } from '../../../utils/tornadoes/countByPeriod';
import { countsByHour } from '../../../utils/tornadoes/matchTotals';
import { searchedSpan } from '../../../utils/tornadoes/searchNotes';
import type { ArchiveSearch } from '../../shared/history/useArchiveSearch';
import { useWording } from '../../shared/hooks/useWording';
import { BarChart } from '../BarChart';

/** The matches over the period searched. A single day is shown by the hour. */
export function TimelineChart({ search }: { search: ArchiveSearch }): ReactNode {
  const wording = useWording();
  const bars = useMemo(() => {
    const timeline = countByPeriod(search.matches.column('day'), searchedSpan(search));
    return timeline.periods.length === 1
      ? hourBars(wording, countsByHour(search.matches))
      : timelineBars(wording, timeline);
  }, [search, wording]);
  return bars.length > 0 && <BarChart label={wording.t('explorer:timeline.label')} bars={bars} height={42} />;
}
