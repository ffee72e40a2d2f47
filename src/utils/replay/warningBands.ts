import type { HistoricWarning } from './historicWarning';
import { progressAt, type Span } from './span';
import { spansInForce } from './warnings/inForce';
import { WARNING_LEVELS, warningLevel, type WarningLevel } from './warnings/warningLevel';

export interface WarningBand {
  level: WarningLevel;
  /** As fractions of the replay. */
  stretches: { from: number; to: number }[];
}

/** When each level was in force during a replay, weakest first. A PDS warning or an emergency is also a tornado warning. */
export function warningBands(warnings: HistoricWarning[], replay: Span): WarningBand[] {
  const during = warnings.filter(
    ({ issuedMs, expiresMs }) => issuedMs <= replay.endMs && expiresMs > replay.startMs,
  );
  return WARNING_LEVELS.map(level => ({
    level,
    stretches: spansInForce(
      during.filter(warning => warning.kind === level || warningLevel(warning) === level),
    ).map(({ startMs, endMs }) => ({
      from: startMs <= replay.startMs ? 0 : progressAt(replay, startMs),
      to: progressAt(replay, endMs),
    })),
  })).filter(({ stretches }) => stretches.length > 0);
}
