import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { LinkParameters, LinkProblem } from './linkParameters';

/** Any route can carry a point. */
type Params<Name extends keyof LinkParameters = never> = Pick<LinkParameters, 'lat' | 'lon' | Name>;

export type TabRoutes = {
  Home: Params | undefined;
  /** `outbreak` is an outbreak's id, or "all" for the list of them. */
  Explorer:
    Params<'radius' | 'from' | 'to' | 'min' | 'max' | 'country' | 'outbreak' | 'sort' | 'view'> | undefined;
  Alerts: Params | undefined;
  Outlooks: Params<'day' | 'layer'> | undefined;
  Settings: Params | undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: Params | undefined;
  Potential: Params | undefined;
  AlertDetail: Params & { id: string };
  StormMap: Params | undefined;
  Event: Params & { id: string };
  Replay: Params<'mode' | 't'> & { id: string };
  WarningDetail: Params & { id: string; warningId: string };
  Sources: undefined;
  Ask: Params & { question: string };
  BadLink: { problem: LinkProblem };
};

export type StackProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<StackRoutes>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
