import type { Clock, Http, HttpRequest, HttpResult } from '../../src/api/ports';
import { ecccAgency } from './eccc/ecccAgency';
import { iemAgency } from './iem/iemAgency';
import { modelsAgency } from './models/modelsAgency';
import { nwsAgency } from './nws/nwsAgency';
import { radarAgency } from './radar/radarAgency';
import type { DemoReply, DemoScenario } from './scenario';
import { spcAgency } from './spc/spcAgency';

const AGENCIES = [nwsAgency, ecccAgency, spcAgency, radarAgency, modelsAgency, iemAgency];

/** An `Http` that contacts nobody, so that the real clients and parsers run on made-up weather. */
export function createDemoHttp(scenario: DemoScenario, clock: Clock, startedAtMs = clock.nowMs()): Http {
  async function reply(url: URL): Promise<DemoReply | null> {
    if (scenario === 'offline') return null;
    if (scenario === 'errors') return { status: 503, body: '<html><h1>Service Unavailable</h1></html>' };
    for (const agency of AGENCIES) {
      const answer = agency(url, { weather: scenario, nowMs: clock.nowMs(), startedAtMs });
      if (answer !== undefined) return answer;
    }
    return { status: 404, body: 'Not Found' };
  }

  async function get<Body>(
    { url }: HttpRequest,
    convert: (body: DemoReply['body']) => Body,
  ): Promise<HttpResult<Body>> {
    const answer = await reply(new URL(url));
    return answer === null ? { failure: 'offline' } : { status: answer.status, body: convert(answer.body) };
  }

  return {
    getText: request =>
      get(request, body => (typeof body === 'string' ? body : new TextDecoder().decode(body))),
    getBytes: request =>
      get(request, body => (typeof body === 'string' ? new TextEncoder().encode(body) : body)),
  };
}
