import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Linking, NativeModules, Platform } from 'react-native';
import { createDemoHttp } from '../../../../dev/demo/demoHttp';
import { FakeClock } from '../../../../test/fakes/FakeClock';
import { FakeHttp } from '../../../../test/fakes/FakeHttp';
import { createFakeMap } from '../../../../test/fakes/FakeMapHost';
import { renderApp } from '../../../../test/fakes/renderApp';
import { moore } from '../../../../test/fixtures/places';
import { ONLINE_TILES } from '../../../api/providers/tiles/onlineTiles';
import { ServicesContext } from '../services';
import { usePageLife } from './usePageLife';
import { usePastRadar } from './usePastRadar';

const all = (addresses, status) => Object.fromEntries(addresses.map(address => [address, status]));

async function openStormMap(options = {}) {
  const app = await renderApp({ path: 'storm-map', place: moore, scenario: 'severe', ...options });
  await screen.findByTestId('radar-time', {}, { timeout: 30_000 });
  return app;
}

const waitUntilDrawn = map => waitFor(() => expect(map.shown().basemap).toBeTruthy(), { timeout: 30_000 });

describe('the map', () => {
  test('shows its whole scene again after the system kills the page', async () => {
    const { map } = await openStormMap();
    await waitUntilDrawn(map);
    const { areas, frame } = map.shown();
    const firstRun = map.messages();

    await map.kill();
    await waitUntilDrawn(map);

    expect(areas.length).toBeGreaterThan(0);
    expect(map.messages()).not.toBe(firstRun);
    expect(map.messages()[0]).toMatchObject({ areas, frame });
  });

  test('stops restarting a page that keeps dying, says so, and can be retried', async () => {
    const { map } = await openStormMap();
    for (let losses = 0; losses < 3; losses++) {
      await waitUntilDrawn(map);
      await map.kill();
    }
    expect(screen.getByText('The map cannot be shown')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('Retry'));

    await waitUntilDrawn(map);
    expect(screen.queryByText('The map cannot be shown')).toBeNull();
  });

  test('says so when there is no WebGL, and leaves the warnings within reach', async () => {
    await openStormMap({ MapHost: createFakeMap({ hasWebGl: false }).MapHost });
    expect(await screen.findByText(/needs WebGL 2/, {}, { timeout: 30_000 })).toBeOnTheScreen();

    fireEvent.press(screen.getByLabelText(/^Warnings: \d/));

    expect(await screen.findByText('PDS Tornado Warning')).toBeOnTheScreen();
  });

  test('needs a connection when its streets fail, and not for a gap in the U.S. imagery', async () => {
    const { map } = await openStormMap();
    await waitUntilDrawn(map);
    fireEvent.press(screen.getByLabelText('Map style'));
    fireEvent.press(await screen.findByText('Hybrid', {}, { timeout: 30_000 }));
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    await map.say({ type: 'tileStatus', status: all([ONLINE_TILES.imagery[1].address], 'failed') });
    expect(screen.queryByText('Needs connection')).toBeNull();
    expect(screen.getByText(/© OpenStreetMap · EOX/)).toBeOnTheScreen();

    await map.say({ type: 'tileStatus', status: all([ONLINE_TILES.streets.address], 'failed') });
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('the life of a page', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function renderLife(isFocused) {
    const navigation = { isFocused: () => isFocused, addListener: () => () => undefined };
    const wrapper = ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>;
    return renderHook(usePageLife, { wrapper }).result;
  }

  test('does not spin forever on a page that never starts', () => {
    const life = renderLife(true);
    act(() => jest.advanceTimersByTime(46_000));
    expect(life.current[0].phase).toBe('stalled');
  });

  test('spends no memory on restarting a map that another screen covers', () => {
    const life = renderLife(false);
    act(() => life.current[1]('lost'));
    act(() => jest.advanceTimersByTime(46_000));
    expect(life.current[0].phase).toBe('lost');
  });
});

describe('the storm map', () => {
  test('switches to the Canadian composite when NOAA refuses its tiles, and says when those fail too', async () => {
    const { map } = await openStormMap();
    await waitUntilDrawn(map);
    const failFrames = () => map.say({ type: 'tileStatus', status: all(map.shown().radar.frames, 'failed') });

    await failFrames();
    await screen.findByText(/ECCC/);
    expect(map.shown().radar.frames[0]).toContain('geo.weather.gc.ca');

    await failFrames();
    expect(screen.getByText('This frame did not load')).toBeOnTheScreen();
  });

  test('counts no zero for a feed that failed, and still counts the others', async () => {
    const clock = new FakeClock();
    const http = new FakeHttp(createDemoHttp('quiet', clock)).on('api.weather.gov/alerts', {
      failure: 'timeout',
    });
    await openStormMap({ clock, http });

    expect(await screen.findByLabelText('Reports: 0')).toBeOnTheScreen();
    fireEvent.press(await screen.findByLabelText('Warnings: Not checked'));

    expect(await screen.findByText('Warnings not checked')).toBeOnTheScreen();
    expect(screen.queryByText(/No tornado or severe/)).toBeNull();
  });
});

test('past radar falls back to the coarser product, and then says that the frame is missing', () => {
  const wrapper = ({ children }) => (
    <ServicesContext value={{ tiles: ONLINE_TILES }}>{children}</ServicesContext>
  );
  const { result } = renderHook(() => usePastRadar(Date.parse('2013-05-20T20:17Z'), 0), { wrapper });
  const shown = () => result.current.radar.frames[result.current.radar.shown];
  const sharp = shown();
  expect(sharp).toContain('N0Q-201305202015');

  act(() => result.current.onTileStatus(all([sharp], 'failed')));
  expect(shown()).toContain('N0R-201305202015');
  expect(result.current.isMissing).toBe(false);

  act(() => result.current.onTileStatus(all([sharp, shown()], 'failed')));
  expect(result.current.isMissing).toBe(true);
});

describe('the WebView host', () => {
  const shouldStartLoadWithLockIdentifier = jest.fn();

  /** Runs the library's own JavaScript, and returns the native view beneath it. */
  async function renderHost(props = {}) {
    NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier };
    const { WebViewMapHost } = await import('../../../api/device/WebViewMapHost');
    render(<WebViewMapHost html="<p>Map</p>" title="Map" onMessage={jest.fn()} {...props} />);
    return screen.UNSAFE_root.findByType('RNCWebView');
  }

  test.each([
    ['https://map.invalid/', true],
    ['https://map.invalid/elsewhere', false],
    ['https://elsewhere.invalid/', false],
    ['tel:5550100', false],
  ])('asked to load %s, answers %s and opens no other app', async (url, isAllowed) => {
    const view = await renderHost();

    view.props.onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 7 } });

    expect(shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(isAllowed, 7);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });

  test('reports that its process has gone', async () => {
    const onLost = jest.fn();
    const view = await renderHost({ onLost });

    view.props[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']({
      nativeEvent: {},
    });

    expect(onLost).toHaveBeenCalledTimes(1);
  });
});
