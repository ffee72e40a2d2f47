import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { createDemoHttp } from '../../../dev/demo/demoHttp';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { FakeHttp } from '../../../test/fakes/FakeHttp';
import { renderApp } from '../../../test/fakes/renderApp';
import {
  boxEastOf,
  collection,
  minute,
  NWS_POINT,
  NWS_WARNINGS,
  nwsAlert,
  vtec,
} from '../../../test/fixtures/alerts';
import { joplin, moore } from '../../../test/fixtures/places';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/time/durations';

const ALL_CLEAR = 'No active alerts for this place';
const NO_REPLY = () => new Promise(() => undefined);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const settle = () => act(() => jest.advanceTimersByTimeAsync(SECOND_MS));

async function open(path, { own = [], nearby = [] } = {}) {
  const http = new FakeHttp().reply(NWS_POINT, collection(...own)).reply(NWS_WARNINGS, collection(...nearby));
  const app = await renderApp({ path, place: moore, http });
  await settle();
  return { ...app, wait: durationMs => (app.clock.advance(durationMs), settle()) };
}

const setAppState = state =>
  act(async () => {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  });

test('a failed check takes back the all-clear, and a retry restores it', async () => {
  const { http, wait } = await open('alerts');
  expect(screen.getByText(ALL_CLEAR)).toBeOnTheScreen();

  http.reply(NWS_POINT, '<html>Sign in</html>');
  await wait(5 * MINUTE_MS);
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
  expect(screen.getByTestId('source-failure')).toHaveTextContent(
    /Alerts not checked.*last checked at 4:20 pm CDT/,
  );
  expect(screen.getByLabelText('Alerts, Not checked')).toBeOnTheScreen();

  http.reply(NWS_POINT, collection());
  fireEvent.press(screen.getByText('Retry'));
  await settle();
  expect(screen.getByText(ALL_CLEAR)).toBeOnTheScreen();
});

test('an expired warning leaves at once, but the all-clear waits for a later check', async () => {
  const { http, wait } = await open('alerts', { own: [nwsAlert({ ends: minute(0.5) })] });
  expect(screen.getByTestId('alert-card')).toBeOnTheScreen();
  http.on(NWS_POINT, NO_REPLY).requests = [];
  await wait(30 * SECOND_MS);
  expect(screen.queryByTestId('alert-card')).toBeNull();
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
  expect(http.requests).toEqual([expect.stringContaining(NWS_POINT)]);
});

test('when a warning that only the nearby search listed expires, the all-clear waits for that search', async () => {
  const covering = nwsAlert({ geometry: boxEastOf(moore, -10), ends: minute(0.5) });
  const { http, wait } = await open('alerts', { nearby: [covering] });
  expect(screen.getByTestId('alert-card')).toBeOnTheScreen();
  http.on(NWS_WARNINGS, NO_REPLY);
  await wait(30 * SECOND_MS);
  expect(screen.queryByTestId('alert-card')).toBeNull();
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
});

test('the count on the tab hides neither a failed check nor a warning nearby', async () => {
  const { http, wait } = await open('alerts', { own: [nwsAlert({ event: 'Wind Advisory' })] });
  http.isOffline = true;
  await wait(5 * MINUTE_MS);
  expect(screen.getByLabelText('Alerts, 1 alert, Not checked')).toHaveTextContent(/1\?/);

  http.isOffline = false;
  const parameters = { tornadoDamageThreat: ['CATASTROPHIC'] };
  http.reply(NWS_WARNINGS, collection(nwsAlert({ geometry: boxEastOf(moore, 16), parameters })));
  await wait(MINUTE_MS);
  expect(screen.getByLabelText('Alerts, 1 alert, Warning nearby')).toHaveTextContent(/1!/);
  expect(screen.getByText('Tornado Emergency 10 mi away')).toBeOnTheScreen();
});

test('a pull brings a new alert, with its start if it has not begun', async () => {
  const { http } = await open('alerts');
  http.reply(
    NWS_POINT,
    collection(nwsAlert({ event: 'Flood Watch', onset: minute(1440), ends: minute(1500) })),
  );
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await settle();
  expect(screen.getByTestId('alert-card')).toHaveTextContent(/Flood Watch.*Starts Thu 4:20 pm CDT/);
});

test('under a watch, a warning nearby is found within a minute, on any screen', async () => {
  const { http, wait, openLink } = await open('settings', { own: [nwsAlert({ event: 'Tornado Watch' })] });
  http.reply(NWS_WARNINGS, collection(nwsAlert({ geometry: boxEastOf(moore, 16) })));
  await wait(MINUTE_MS);
  http.on('', NO_REPLY);
  await openLink('alerts');
  await settle();
  expect(screen.getByTestId('nearby-warning')).toHaveTextContent(/Tornado Warning 10 mi away/);
});

test('after a night in the background, last night’s all-clear is not shown', async () => {
  const { http, wait } = await open('alerts');
  await setAppState('background');
  http.on('', NO_REPLY).requests = [];
  await wait(14 * HOUR_MS);
  expect(http.requests).toEqual([]);

  await setAppState('active');
  expect(http.requests).toContainEqual(expect.stringContaining(NWS_POINT));
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
  expect(screen.getByText(/last checked at Wed 4:20 pm CDT/)).toBeOnTheScreen();
});

test('a slow all-clear for the previous place does not show under the new one', async () => {
  const { http, wait, openLink } = await open('alerts');
  let answer;
  http.on(NWS_POINT, NO_REPLY).on(NWS_POINT + moore.lat, () => new Promise(resolve => (answer = resolve)));
  await wait(5 * MINUTE_MS);
  await openLink(`alerts?lat=${joplin.lat}&lon=${joplin.lon}`);
  expect(await screen.findByText('Joplin, MO')).toBeOnTheScreen();
  answer({ status: 200, body: JSON.stringify(collection()) });
  await settle();
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
});

test('an open warning follows its upgrade, and says when it is withdrawn', async () => {
  const { http, wait } = await open('alerts/warning', { own: [nwsAlert({ parameters: vtec('NEW') })] });
  const parameters = { ...vtec('CON'), tornadoDamageThreat: ['CATASTROPHIC'] };
  http.reply(NWS_POINT, collection(nwsAlert({ id: 'upgrade', parameters })));
  await wait(MINUTE_MS);
  expect(screen.getByText('This alert has been updated')).toBeOnTheScreen();
  expect(screen.getByText('Tornado Emergency')).toBeOnTheScreen();

  http.reply(NWS_POINT, collection());
  await wait(MINUTE_MS);
  expect(screen.getByText('This alert is no longer listed')).toBeOnTheScreen();
});

test('Home keeps the present weather when only its forecast fails, and a retry brings the hours', async () => {
  const clock = new FakeClock();
  const http = new FakeHttp(createDemoHttp('quiet', clock)).on('hourly', { status: 500, body: '' });
  await renderApp({ place: moore, http, clock });
  await settle();
  expect(screen.getByTestId('home-temperature')).toHaveTextContent(/\d°/);
  expect(screen.getByText('Hourly forecast unavailable')).toBeOnTheScreen();

  http.routes.shift();
  fireEvent.press(screen.getByText('Retry'));
  await settle();
  expect(screen.getAllByTestId('forecast-hour')).toHaveLength(24);
});

test('an unreadable tornado archive leaves the warning on Home', async () => {
  const report = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const assets = { read: async () => 'damaged' };
  await renderApp({ place: moore, scenario: 'severe', assets });
  await settle();
  expect(await screen.findByText('Tornado history could not be shown')).toBeOnTheScreen();
  expect(screen.getByTestId('alert-banner')).toHaveTextContent(/Tornado Warning/);
  report.mockRestore();
});

test('a link to an alert that cannot be checked does not say that it is over', async () => {
  await renderApp({ path: 'alerts/warning', place: moore, scenario: 'offline' });
  await settle();
  expect(screen.getByText('Alerts not checked')).toBeOnTheScreen();
  expect(screen.queryByText(/not in force|expired/)).toBeNull();
});
