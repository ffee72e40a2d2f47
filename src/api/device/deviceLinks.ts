import { Linking } from 'react-native';
import type { Links } from '../ports';
import type { Spec } from './NativeGlance';

/** On iOS a link waits in the native module. On Android it comes through `Linking`. */
export function createDeviceLinks(native: Spec | null): Links {
  const takePending = async (): Promise<string | null> =>
    (await native?.takePendingLink().catch(() => null)) ?? null;

  return {
    initial: async () => (await takePending()) ?? (await Linking.getInitialURL()) ?? null,
    subscribe(listener) {
      const subscriptions = [
        Linking.addEventListener('url', ({ url }) => listener(url)),
        native?.onPendingLink(async () => {
          const link = await takePending();
          if (link !== null) listener(link);
        }),
      ];
      return () => subscriptions.forEach(subscription => subscription?.remove());
    },
    async openInBrowser(url) {
      await Linking.openURL(url);
    },
  };
}
