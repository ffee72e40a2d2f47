import type { Band } from '../potential/band';

// Swift and Kotlin decode these by name. `npm run check:native` compares the three.

/** What a widget or the watch shows for a stretch of time, in finished words. Null is left blank. */
export interface GlanceFrame {
  /** Epoch milliseconds. */
  from: number;
  place: string;
  /** A tornado warning or watch, or that the check for one failed. It is drawn ahead of everything else. */
  alert: string | null;
  alertDetail: string | null;
  alertLevel: 'warning' | 'watch' | 'unchecked' | null;
  temperature: string | null;
  condition: string | null;
  /** The name of an SF Symbol. */
  symbol: string | null;
  scoreLabel: string;
  score: string | null;
  /** What follows the score: "/10". */
  scoreScale: string;
  band: string | null;
  bandLevel: Band | null;
  /** The clock time of the data, and whether it is stale or incomplete. */
  note: string;
  /** The alert, else the note's caveat, in one word for a round complication. */
  badge: string | null;
  /** The note's caveat when an alert has the badge. A round complication shows it in place of the score. */
  badgeDetail: string | null;
  /** The whole frame in one short line. */
  summary: string;
  accessibilityLabel: string;
  link: string;
}

/** A surface shows the last frame whose time has come, so a card ages even if no refresh arrives. */
export interface GlanceCard {
  frames: GlanceFrame[];
  /** Epoch milliseconds. */
  refreshAt: number;
}

export function shiftCard({ frames, refreshAt }: GlanceCard, byMs: number): GlanceCard {
  return {
    frames: frames.map(frame => ({ ...frame, from: frame.from + byMs })),
    refreshAt: refreshAt + byMs,
  };
}
