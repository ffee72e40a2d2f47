const MOORE = 'lat=35.34&lon=-97.487';
const BARRIE = 'lat=44.4&lon=-79.666';
const MOORE_2013 = 'us-20130520-1956-3528n9763w';
const MAYFIELD_2021 = 'us-20211211-0254-3648n8914w';

export interface ScreenState {
  path: string;
  /** Opened first, to fill the cache. */
  after?: string;
  /** Test ids, or names of buttons, to press in turn. */
  press?: (string | RegExp)[];
  type?: string;
}

/** The four states that any screen of live data can be in. */
function liveStates(page: string): Record<string, ScreenState> {
  const path = (scenario: string): string => `/${page}?${MOORE}&scenario=${scenario}`;
  return {
    [page]: { path: path('severe') },
    [`${page}-quiet`]: { path: path('quiet') },
    [`${page}-stale`]: { path: path('offline'), after: path('severe') },
    [`${page}-failed`]: { path: path('errors') },
  };
}

/** Every screen in each of its states, for the screenshots and the accessibility scan. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  'first-run': { path: '/home' },
  search: { path: '/search', type: 'Moo' },
  ...liveStates('home'),
  ...liveStates('alerts'),
  'alerts-no-place': { path: '/alerts' },
  'alert-detail': { path: `/home?${MOORE}`, press: ['alert-banner'] },
  ...liveStates('storm-map'),
  ...liveStates('potential'),
  'potential-canada': { path: `/potential?${BARRIE}` },
  ...liveStates('outlooks'),
  'outlooks-tornado': { path: `/outlooks?${MOORE}&layer=tornado` },
  'outlooks-canada': { path: `/outlooks?${BARRIE}` },
  explorer: { path: `/explorer?${MOORE}` },
  'explorer-everywhere': { path: '/explorer?radius=all' },
  'explorer-gap': { path: `/explorer?${BARRIE}&from=2014-01-01&to=2014-12-31` },
  'explorer-outbreaks': { path: '/explorer?outbreak=all' },
  'explorer-story': { path: `/explorer?${MOORE}&view=story` },
  event: { path: `/event/${MOORE_2013}` },
  'event-offline': { path: `/event/${MAYFIELD_2021}?scenario=offline` },
  replay: { path: `/replay/${MAYFIELD_2021}?t=0.2` },
  flyover: { path: `/replay/${MOORE_2013}?mode=3d&t=0.5` },
  'replay-outbreak': { path: '/replay/2011-super-outbreak?t=0.75' },
  'warning-detail': { path: `/replay/${MAYFIELD_2021}?t=0.2`, press: [/^Warnings/, 'warning-row'] },
  settings: { path: '/settings' },
  'sky-preview': { path: '/settings', press: [/^Preview: Partly/] },
  sources: { path: '/sources' },
  answer: { path: `/ask/alerts?${MOORE}` },
  'bad-link': { path: '/nowhere' },
};
