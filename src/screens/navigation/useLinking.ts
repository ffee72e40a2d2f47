import type { LinkingOptions } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { linkedPlaceClosed } from '../../store/places/placesSlice';
import { APP_SCHEME } from '../../utils/glance/appLink';
import { useServices } from '../shared/services';
import { LINK_CONFIG, stateFromLink } from './links';
import type { StackRoutes } from './routes';

export function useLinking(): LinkingOptions<StackRoutes> {
  const { links } = useServices();
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      prefixes: [APP_SCHEME],
      config: LINK_CONFIG,
      getStateFromPath: stateFromLink,
      // With no action, a link replaces the open screens, so it shows the same however the app was left.
      getActionFromState: () => undefined,
      getInitialURL: () => links.initial(),
      subscribe: open =>
        links.subscribe(url => {
          dispatch(linkedPlaceClosed());
          open(url);
        }),
    }),
    [links, dispatch],
  );
}
