import { createContext, runInContext } from 'node:vm';
import type { GlanceHost } from '../../src/api/glance/glanceHost';
import type { Clock } from '../../src/api/ports';
import type { GlanceRequest, run } from '../../src/glance';

/** Runs the bundle as iOS does: in a new context that has no `fetch`, timers, `URL` or other web API. */
export function runBare(
  bundle: string,
  host: GlanceHost,
  clock: Clock,
  request: GlanceRequest,
): Promise<string> {
  const script = `Date.now = () => clock.nowMs(); ${bundle}; Glance.run`;
  return (runInContext(script, createContext({ clock })) as typeof run)(host, JSON.stringify(request));
}
