import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import assetIndex from './assets/built';
import { createDevicePorts } from './src/api/device/createDevicePorts';
import { KeyboardAvoider } from './src/api/device/KeyboardAvoider';
import { WebViewMapHost } from './src/api/device/WebViewMapHost';
import { PHONE_MODEL_CHAINS } from './src/api/feeds/modelChains';
import { hostOverPorts } from './src/api/glance/hostOverPorts';
import { ONLINE_TILES } from './src/api/providers/tiles/onlineTiles';
import { App } from './src/App';
import { run } from './src/glance';

const services = {
  ...createDevicePorts(assetIndex),
  modelChains: PHONE_MODEL_CHAINS,
  tiles: ONLINE_TILES,
  MapHost: WebViewMapHost,
  KeyboardAvoider,
};

function Root() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <App services={services} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Android's GlanceWorker starts this without any screen, and draws the files when it ends. */
async function writeWidgetCards(placeIdByCardFile) {
  const host = hostOverPorts(services);
  await Promise.allSettled(
    Object.entries(placeIdByCardFile).map(async ([file, placeId]) =>
      host.writeShared(file, await run(host, JSON.stringify({ ask: 'card', placeId }))),
    ),
  );
}

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.registerHeadlessTask('WriteWidgetCards', () => writeWidgetCards);
