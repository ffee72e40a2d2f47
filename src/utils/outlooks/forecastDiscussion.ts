import { utcDigits } from '../time/utcText';
import type { ValidPeriod } from './outlook';

export interface ForecastDiscussion {
  /** As the text states it, in UTC day, hour and minute: "152000Z - 161200Z". */
  period: string;
  paragraphs: { role: 'heading' | 'body'; text: string }[];
}

const stamp = (timeMs: number): string => `${utcDigits(timeMs).slice(6)}Z`;

export function periodText({ validFromMs, validToMs }: ValidPeriod): string {
  return `${stamp(validFromMs)} - ${stamp(validToMs)}`;
}

/** The text and the map come from different servers, and either can be an issue behind. */
export function discusses({ period }: ForecastDiscussion, outlook: ValidPeriod): boolean {
  return period === periodText(outlook);
}
