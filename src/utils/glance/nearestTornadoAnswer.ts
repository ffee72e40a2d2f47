import { gapDistance } from '../i18n/gapDistance';
import type { Wording } from '../i18n/wording';
import type { Place } from '../places/place';
import type { ArchiveManifest } from '../tornadoes/archiveManifest';
import type { ClosestMatch } from '../tornadoes/closestMatch';
import { isNotableOnly } from '../tornadoes/recordCoverage';
import { tornadoPath } from '../tornadoes/tornadoPath';
import { joinSentences, placeLink, type Answer } from './answer';

export function nearestTornadoAnswer(
  { tornado, distanceKm }: ClosestMatch,
  manifest: ArchiveManifest,
  place: Place,
  wording: Wording,
): Answer {
  const { t, format } = wording;
  const sentence = joinSentences(
    t(tornado.rating === 'EFU' ? 'glance:nearest.unrated' : 'glance:nearest.rated', {
      place: place.name,
      rating: tornado.rating,
      date: format.date(tornado.startTimeMs, tornado.timeZone, 'long'),
    }),
    t(tornadoPath(tornado).length > 1 ? 'glance:nearest.path' : 'glance:nearest.touchdown', {
      distance: gapDistance(wording, distanceKm).spoken,
    }),
    isNotableOnly(manifest)
      ? t('glance:nearest.notableOnly')
      : place.country === 'CA' && t('glance:nearest.canadianGaps'),
  );
  return { sentence, link: placeLink(['event', tornado.id], place) };
}
