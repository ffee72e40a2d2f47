import { NWS_ORIGIN } from '../../../src/api/providers/nws/nwsRequest';
import type { Point } from '../../../src/utils/geo/point';
import type { DemoAgency, DemoWorld } from '../scenario';
import { demoAlerts, demoAlertsAt } from '../weather/demoAlerts';
import { nwsAlertsReply } from './nwsAlertReplies';
import { hourlyReply, observationReply, pointReply, stationsReply } from './nwsWeatherReplies';

const POINT_ROUTES: [RegExp, (point: Point, world: DemoWorld) => object][] = [
  [/^\/alerts\/active$/, (point, world) => nwsAlertsReply(demoAlertsAt(point, 'US', world))],
  [/^\/points\//, pointReply],
  [/\/forecast\/hourly$/, hourlyReply],
  [/\/stations$/, stationsReply],
  [/\/observations\/latest$/, observationReply],
];

function replyTo(url: URL, world: DemoWorld): object | undefined {
  const events = url.searchParams.get('event')?.split(',');
  if (events) return nwsAlertsReply(demoAlerts('US', world).filter(alert => events.includes(alert.event)));
  const [, lat, lon] = /(-?[\d.]+),(-?[\d.]+)/.exec(decodeURIComponent(url.href)) ?? [];
  const reply = POINT_ROUTES.find(([path]) => path.test(url.pathname))?.[1];
  return reply?.({ lat: Number(lat), lon: Number(lon) }, world);
}

export const nwsAgency: DemoAgency = (url, world) => {
  const reply = url.origin === NWS_ORIGIN ? replyTo(url, world) : undefined;
  return reply && { status: 200, body: JSON.stringify(reply) };
};
