import { alerts } from './en/alerts';
import { common } from './en/common';
import { downloads } from './en/downloads';
import { event } from './en/event';
import { explorer } from './en/explorer';
import { glance } from './en/glance';
import { home } from './en/home';
import { map } from './en/map';
import { outlooks } from './en/outlooks';
import { potential } from './en/potential';
import { replay } from './en/replay';
import { search } from './en/search';
import { settings } from './en/settings';
import { sources } from './en/sources';
import { stormMap } from './en/stormMap';
import { story } from './en/story';
import { tornadoes } from './en/tornadoes';
import { units } from './en/units';
import { warnings } from './en/warnings';
import { weather } from './en/weather';

/** One namespace a subject. Keys are written whole: `t('alerts:empty')`. */
export const english = {
  alerts,
  common,
  downloads,
  event,
  explorer,
  glance,
  home,
  map,
  outlooks,
  potential,
  replay,
  search,
  settings,
  sources,
  stormMap,
  story,
  tornadoes,
  units,
  warnings,
  weather,
} as const;
