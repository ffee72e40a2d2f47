import CheapRuler from 'cheap-ruler';
import { roundPoint, toPoint, toPosition, type Point, type Position } from '../../../src/utils/geo/point';
import type { Country } from '../../../src/utils/places/place';
import { MINUTE_MS } from '../../../src/utils/time/durations';
import type { DemoWorld } from '../scenario';
import { ALERT_SCRIPTS, type AlertScript } from './alertScripts';

export interface DemoAlert extends AlertScript {
  /** The same at every place, so that a link to a demo alert always opens. */
  serial: number;
  issuedAt: string;
  endsAt: string;
  geometry: { type: 'Polygon'; coordinates: Position[][] };
}

/** A query for warnings far and wide names no place, so the storms gather where alerts were last asked for. */
export let stormCentre: { point: Point; agency: Country } | null = null;

function outline(centre: Point, cornersKm: AlertScript['cornersKm']): Position[] {
  const ruler = new CheapRuler(centre.lat);
  return [...cornersKm, ...cornersKm.slice(0, 1)].map(([east, north]) =>
    toPosition(roundPoint(toPoint(ruler.offset(toPosition(centre), east, north)), 2)),
  );
}

/** Everything that an agency has in force. */
export function demoAlerts(agency: Country, { weather, nowMs, startedAtMs }: DemoWorld): DemoAlert[] {
  if (weather === 'quiet' || stormCentre?.agency !== agency) return [];
  const { point } = stormCentre;
  const at = (minute: number): string =>
    new Date((Math.floor(startedAtMs / MINUTE_MS) + minute) * MINUTE_MS).toISOString();
  return ALERT_SCRIPTS.map((script, index): DemoAlert => ({
    ...script,
    serial: index + 1,
    issuedAt: at(script.minutes[0]),
    endsAt: at(script.minutes[1]),
    geometry: { type: 'Polygon', coordinates: [outline(point, script.cornersKm)] },
  })).filter(alert => Date.parse(alert.endsAt) > nowMs);
}

export function demoAlertsAt(point: Point, agency: Country, world: DemoWorld): DemoAlert[] {
  stormCentre = { point, agency };
  return demoAlerts(agency, world).filter(alert => alert.coversPlace);
}
