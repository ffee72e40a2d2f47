import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { readLinkParameters, type LinkProblem } from './linkParameters';
import type { StackRoutes } from './routes';

type LinkState = PartialState<NavigationState>;

const MAX_LINK_LENGTH = 2000;

export const LINK_CONFIG = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: { path: 'home', alias: [''] },
        Explorer: 'explorer',
        Alerts: 'alerts',
        Outlooks: 'outlooks',
        Settings: 'settings',
      },
    },
    Search: 'search',
    Potential: 'potential',
    AlertDetail: 'alerts/:id',
    StormMap: 'storm-map',
    Event: 'event/:id',
    Replay: 'replay/:id',
    WarningDetail: 'event/:id/warning/:warningId',
    Sources: 'sources',
    Ask: 'ask/:question',
    BadLink: 'bad-link',
  },
} satisfies LinkingOptions<StackRoutes>['config'];

/** Swaps the innermost route's raw parameters for checked ones. */
function withCheckedParameters(state: LinkState): LinkState | LinkProblem {
  const route = state.routes.at(-1);
  if (route === undefined || route.name === 'BadLink') return 'unknown';
  const checked = route.state ? withCheckedParameters(route.state) : readLinkParameters(route.params ?? {});
  if (typeof checked === 'string') return checked;
  const innermost = { name: route.name, ...('routes' in checked ? { state: checked } : { params: checked }) };
  return { ...state, routes: [...state.routes.slice(0, -1), innermost] };
}

function readPath(path: string): LinkState | LinkProblem {
  if (path.length > MAX_LINK_LENGTH) return 'tooLong';
  try {
    const state = getStateFromPath<StackRoutes>(
      path.replace(/^\/*[\w-]*/, page => page.toLowerCase()),
      LINK_CONFIG,
    );
    return state === undefined ? 'unknown' : withCheckedParameters(state);
  } catch {
    // A broken percent escape.
    return 'unknown';
  }
}

/** The screens that a link's path opens. One that is not understood opens a plain message. */
export function stateFromLink(path: string): LinkState {
  const state = readPath(path);
  return typeof state === 'string'
    ? { index: 1, routes: [{ name: 'Tabs' }, { name: 'BadLink', params: { problem: state } }] }
    : state;
}
