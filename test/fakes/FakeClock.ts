import type { Clock } from '../../src/api/ports';

export class FakeClock implements Clock {
  timeMs: number;

  constructor(isoTime = '2026-05-06T21:20:00Z') {
    this.timeMs = Date.parse(isoTime);
  }

  nowMs() {
    return this.timeMs;
  }

  advance(durationMs) {
    this.timeMs += durationMs;
  }
}
