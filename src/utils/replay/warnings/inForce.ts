import { isInsideArea } from '../../geo/area';
import type { Point } from '../../geo/point';
import type { HistoricWarning } from '../historicWarning';
import { mergeSpans, type Span } from '../span';
import { weakestFirst, type WarningTags } from './warningLevel';

type Timed = Pick<HistoricWarning, 'issuedMs' | 'expiresMs'>;

export function isInForce({ issuedMs, expiresMs }: Timed, timeMs: number): boolean {
  return issuedMs <= timeMs && timeMs < expiresMs;
}

/** In the order to draw them: weakest first, and the older of two equals first. */
export function warningsInForce<Warning extends Timed & WarningTags>(
  warnings: Warning[],
  timeMs: number,
): Warning[] {
  return warnings
    .filter(warning => isInForce(warning, timeMs))
    .sort((a, b) => weakestFirst(a, b) || a.issuedMs - b.issuedMs);
}

export function strongestOver<Warning extends Timed & WarningTags & Pick<HistoricWarning, 'polygon'>>(
  warnings: Warning[],
  point: Point,
  timeMs: number,
): Warning | null {
  return (
    warningsInForce(warnings, timeMs)
      .reverse()
      .find(({ polygon }) => isInsideArea(point, polygon)) ?? null
  );
}

/** The stretches of time in which at least one of the warnings was in force, in order. */
export function spansInForce(warnings: Timed[]): Span[] {
  return mergeSpans(warnings.map(({ issuedMs, expiresMs }) => ({ startMs: issuedMs, endMs: expiresMs })));
}
