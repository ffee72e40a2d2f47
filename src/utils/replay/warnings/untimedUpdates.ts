import type { HistoricWarning } from '../historicWarning';

/**
 * The versions, each followed by its untimed update under the same id. Whatever says that a place
 * was or was not warned needs these: without them Joplin 2011 was struck with no warning in force.
 */
export function withUntimedUpdates(warnings: HistoricWarning[]): HistoricWarning[] {
  return warnings.flatMap(warning =>
    warning.untimedUpdate
      ? [warning, { ...warning, ...warning.untimedUpdate, issuedMs: warning.expiresMs }]
      : warning,
  );
}
