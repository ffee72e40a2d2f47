import type { DemoAgency, DemoWorld } from '../scenario';
import { MESOSCALE_TEXT, mesoscaleLayer, reportsFile } from './localStorms';
import { outlookFile } from './outlookFile';
import { outlookText } from './outlookText';

const ROUTES: [path: RegExp, reply: (parts: string[], world: DemoWorld) => string][] = [
  [
    /\/day(\d)otlk_([a-z]+)\.nolyr\.geojson$/,
    ([day, layer = ''], world) => outlookFile(Number(day), layer, world),
  ],
  [
    /^\/products\/types\/SWO\/locations\/DY(\d)$/,
    ([day]) => JSON.stringify({ '@graph': [{ id: `demo-day-${day}` }] }),
  ],
  [
    /^\/products\/demo-day-(\d)$/,
    ([day], world) => JSON.stringify({ productText: outlookText(Number(day), world) }),
  ],
  [/\/spc_mesoscale_discussion\//, (_, world) => mesoscaleLayer(world)],
  [/^\/products\/md\/md0001\.txt$/, () => MESOSCALE_TEXT],
  [/^\/climo\/reports\/today\.csv$/, (_, world) => reportsFile(0, world)],
  [/^\/climo\/reports\/yesterday\.csv$/, (_, world) => reportsFile(1, world)],
];

export const spcAgency: DemoAgency = ({ pathname }, world) => {
  for (const [path, reply] of ROUTES) {
    const match = path.exec(pathname);
    if (match) return { status: 200, body: reply(match.slice(1), world) };
  }
  return undefined;
};
