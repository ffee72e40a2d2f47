import type { Wording } from '../../utils/i18n/wording';
import { recordedGroundTimeMs } from '../../utils/replay/groundTime';
import { MINUTE_MS, SECOND_MS } from '../../utils/time/durations';
import type { TornadoRecord } from '../../utils/tornadoes/tornado';
import { pathLength } from '../../utils/tornadoes/tornadoWording';

export interface Stat {
  label: string;
  /** Null where it is not on record. */
  figure: { value: string; unit?: string } | null;
}

const MILLION = 1e6;
const BILLION = 1e9;

/** Times are kept to the minute, which makes a speed over less than this a guess. */
const MIN_TIMED_MS = 5 * MINUTE_MS;
/** 130 km/h. The fastest tornadoes average a little less, so more than this is a slip in the record. */
const MAX_METRES_PER_SECOND = 36;

/** A small loss is often one county's share of a large one, so it is not shown. */
function lossStat({ t, format }: Wording, { propertyLoss }: TornadoRecord): Stat | null {
  if (propertyLoss === null || propertyLoss < MILLION) return null;
  const isBillions = propertyLoss >= BILLION;
  const amount = Number((propertyLoss / (isBillions ? BILLION : MILLION)).toPrecision(2));
  const value = t('event:stat.dollars', { amount: format.number(amount, Number.isInteger(amount) ? 0 : 1) });
  const unit = t(isBillions ? 'event:stat.billion' : 'event:stat.million');
  return { label: t('event:stat.loss'), figure: { value, unit } };
}

function speedStat({ t, format }: Wording, record: TornadoRecord): Stat | null {
  const groundMs = recordedGroundTimeMs(record);
  if (groundMs === null || groundMs < MIN_TIMED_MS || record.lengthKm === null) return null;
  const metresPerSecond = (record.lengthKm * 1000) / (groundMs / SECOND_MS);
  return metresPerSecond > MAX_METRES_PER_SECOND
    ? null
    : { label: t('event:stat.speed'), figure: format.speed(metresPerSecond) };
}

/** A tornado's main figures, at most six. */
export function eventStats(wording: Wording, record: TornadoRecord): Stat[] {
  const { t, format } = wording;
  const stat = (label: string, amount: number | null, show: (known: number) => Stat['figure']): Stat => ({
    label,
    figure: amount === null ? null : show(amount),
  });
  return [
    stat(t('event:stat.length'), record.lengthKm, km => pathLength(wording, km)),
    stat(t('event:stat.width'), record.widthM, format.width),
    stat(t('event:stat.groundTime'), recordedGroundTimeMs(record), groundMs => ({
      value: format.number(groundMs / MINUTE_MS),
      unit: t('event:stat.minutes'),
    })),
    stat(t('event:stat.fatalities'), record.fatalities, count => ({ value: format.number(count) })),
    stat(t('event:stat.injuries'), record.injuries, count => ({ value: format.number(count) })),
    lossStat(wording, record) ?? speedStat(wording, record),
  ].filter(entry => entry !== null);
}
