export const SCENARIOS = ['severe', 'quiet', 'offline', 'errors', 'live'] as const;

export type Scenario = (typeof SCENARIOS)[number];
export type DemoScenario = Exclude<Scenario, 'live'>;

/** The made-up weather that every stand-in agency describes. */
export interface DemoWorld {
  weather: 'severe' | 'quiet';
  nowMs: number;
  /** When the scenario began. Alerts are timed from it, so that they count down and expire. */
  startedAtMs: number;
}

export interface DemoReply {
  status: number;
  body: string | Uint8Array;
}

/** Answers in an agency's own wire format, or returns undefined for an address that is not its own. */
export type DemoAgency = (url: URL, world: DemoWorld) => DemoReply | Promise<DemoReply> | undefined;
