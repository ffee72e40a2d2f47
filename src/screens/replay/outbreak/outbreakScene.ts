import type { OutbreakPassage } from '../../../utils/replay/outbreakProgress';
import { RATING_LEVELS, ratingLevel, type Rating } from '../../../utils/tornadoes/rating';
import type { MapScene } from '../../shared/map/protocol';
import { ratingColors, ratingLineColor } from '../../shared/theme/ratingColors';
import type { Scheme } from '../../shared/theme/theme';
import type { KeyEntry } from '../player/TimelineKey';

/** Explorer's hairlines suit thousands of tracks. Here each must be seen as it is drawn. */
const EXTRA_WIDTH = 1;

export function outbreakScene(passages: OutbreakPassage[], scheme: Scheme): MapScene {
  const tornadoes = passages.map(({ event, ...passage }) => {
    const level = ratingLevel(event.rating);
    const trailWidth = ratingColors(level).lineWidth + EXTRA_WIDTH;
    return { ...passage, id: event.id, color: ratingLineColor(level, scheme), trailWidth };
  });
  return {
    replay: { tornadoes: tornadoes.sort((a, b) => a.trailWidth - b.trailWidth), warnings: [], flyover: null },
  };
}

/** "EF0, 1, 2…" up to the top rating, on the scale that the outbreak was rated on. */
export function ratingLegend(topRating: Rating, scheme: Scheme): KeyEntry[] {
  return RATING_LEVELS.filter(level => level <= (ratingLevel(topRating) ?? 0)).map(level => ({
    label: `${level === 0 ? topRating.slice(0, -1) : ''}${level}`,
    color: ratingLineColor(level, scheme),
  }));
}
