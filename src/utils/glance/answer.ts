import type { Wording } from '../i18n/wording';
import type { Place } from '../places/place';
import { appLink } from './appLink';

/** Where and when a question is asked, and in which words it is answered. */
export interface Asking {
  place: Place;
  nowMs: number;
  wording: Wording;
}

export interface Answer {
  sentence: string;
  /** Opens the screen that shows the same. */
  link: string;
}

export function joinSentences(...sentences: (string | null | undefined | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** The current location's link carries no point, so that the app looks for the device afresh. */
export function placeLink(path: string[], place: Place): string {
  return appLink(path, place.isCurrent ? undefined : place);
}

export function noPlaceAnswer({ t }: Wording): Answer {
  return { sentence: t('glance:noPlace'), link: appLink(['search']) };
}
