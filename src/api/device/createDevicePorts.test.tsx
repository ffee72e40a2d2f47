import Geolocation from '@react-native-community/geolocation';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking, PermissionsAndroid, Platform } from 'react-native';
import ShareSheet from 'react-native-share';
import { renderApp } from '../../../test/fakes/renderApp';
import { moore } from '../../../test/fixtures/places';
import { createDevicePorts } from './createDevicePorts';
import { createDeviceLinks } from './deviceLinks';
import { createDeviceSurfaces } from './deviceSurfaces';
import NativeGlance from './NativeGlance';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-localize', () => ({ getCountry: () => 'CA', uses24HourClock: () => true }));
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('./NativeGlance', () => ({
  readShared: async () => null,
  writeShared: jest.fn(),
  reloadSurfaces: jest.fn(),
  takePendingLink: async () => 'stormwake://search',
  onPendingLink: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const APPROXIMATE = 'android.permission.ACCESS_COARSE_LOCATION';
const ports = createDevicePorts({ 'cities/index': () => 'text' });
const failWith = code => (_found, failed) => failed({ code, PERMISSION_DENIED: 1 });

beforeEach(() => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockClear()
    .mockResolvedValue({ [APPROXIMATE]: 'never_ask_again' });
});

test('what is stored can be listed, read and removed', async () => {
  await ports.storage.set('a', '1');
  expect([await ports.storage.keys(), await ports.storage.get('a')]).toEqual([['a'], '1']);
  await ports.storage.remove('a');
  expect(await ports.storage.get('a')).toBeNull();
});

test('a request names the app, and carries no cookie, cache header or cache-busting option', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockResolvedValueOnce(new Response('ok'));
  await ports.http.getText({ url: 'https://agency.invalid/alerts', maxBytes: 10 });
  expect(fetch).toHaveBeenCalledWith('https://agency.invalid/alerts', {
    headers: { 'User-Agent': expect.stringContaining('Stormwake') },
    credentials: 'omit',
    signal: expect.anything(),
  });
});

test('an asset is read by its name, and an unknown one is refused', async () => {
  expect(await ports.assets.read('cities/index')).toBe('text');
  await expect(ports.assets.read('cities/none')).rejects.toThrow('cities/none');
});

test('closing the share sheet is not an error', async () => {
  await ports.share.share({ title: 'Moore', message: 'EF5', url: 'stormwake://event/1' });
  expect(ShareSheet.open).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'EF5', failOnCancel: false }),
  );
});

describe('location', () => {
  test('a user who has allowed it is not asked again', async () => {
    Geolocation.getCurrentPosition.mockImplementation(found =>
      found({ coords: { latitude: 35, longitude: -97 } }),
    );
    expect(await ports.location.current({ mayAsk: true })).toEqual({
      status: 'found',
      point: { lat: 35, lon: -97 },
    });
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  test('following the device never brings up Android’s permission dialog', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);
    Geolocation.getCurrentPosition.mockImplementation(failWith(1));
    expect(await ports.location.current({ mayAsk: false })).toEqual({ status: 'denied' });
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  test('a refusal is told apart from a fix that timed out', async () => {
    Geolocation.getCurrentPosition.mockImplementation(failWith(3));
    expect(await ports.location.current({ mayAsk: true })).toEqual({ status: 'unavailable' });

    if (Platform.OS === 'android') PermissionsAndroid.check.mockResolvedValue(false);
    else Geolocation.getCurrentPosition.mockImplementation(failWith(1));
    expect(await ports.location.current({ mayAsk: true })).toEqual({ status: 'denied' });
  });
});

describe('the native module', () => {
  const fail = () => {
    throw new Error('native failure');
  };
  const failing = {
    readShared: fail,
    writeShared: fail,
    reloadSurfaces: fail,
    speak: fail,
    takePendingLink: async () => fail(),
  };
  const unusable = [
    ['absent', null],
    ['failing', failing],
  ];

  test('hands over the link that launched the app, and later ones', async () => {
    const pending = ['stormwake://alerts', 'stormwake://home'];
    const native = { takePendingLink: async () => pending.shift(), onPendingLink: jest.fn() };
    const links = createDeviceLinks(native);
    const open = jest.fn();
    expect(await links.initial()).toBe('stormwake://alerts');

    links.subscribe(open);
    await native.onPendingLink.mock.lastCall[0]();

    expect(open.mock.calls).toEqual([['stormwake://home']]);
  });

  test('speaks the answer to an ask link, once', async () => {
    const speak = jest.fn();
    await renderApp({
      path: 'ask/alerts',
      place: moore,
      surfaces: createDeviceSurfaces({ ...failing, speak }),
    });
    await screen.findByText('No active alerts for this place', {}, { timeout: 30_000 });
    expect(speak.mock.calls).toEqual([['No active alerts for Moore.']]);
  });

  test.each(unusable)('when it is %s, an ask link is still answered on screen', async (_state, native) => {
    Linking.getInitialURL.mockResolvedValue('stormwake://ask/alerts');
    const links = { ...createDeviceLinks(native), subscribe: () => () => undefined };
    await renderApp({ place: moore, links, surfaces: createDeviceSurfaces(native) });
    expect(await screen.findByTestId('ask-sentence', {}, { timeout: 30_000 })).toHaveTextContent(
      'No active alerts for Moore.',
    );
  });
});

test('the phone entry opens the app at its link, and writes the cards of Android’s widgets', async () => {
  const registerRoot = jest.spyOn(AppRegistry, 'registerComponent');
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  await import('../../../index');
  const Root = registerRoot.mock.lastCall[1]();
  const writeCards = registerTask.mock.lastCall[1]();

  await writeCards({ 'card-7.json': 'active' });
  expect(NativeGlance.writeShared).toHaveBeenCalledWith(
    'card-7.json',
    expect.stringContaining('Choose a place'),
  );

  render(<Root />);
  expect(await screen.findByTestId('place-search-input', {}, { timeout: 30_000 })).toBeOnTheScreen();
});
