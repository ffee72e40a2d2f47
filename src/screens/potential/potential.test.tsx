import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDemoHttp } from '../../../dev/demo/demoHttp';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { FakeHttp } from '../../../test/fakes/FakeHttp';
import { renderApp } from '../../../test/fakes/renderApp';
import { boxEastOf, collection, minute, NWS_WARNINGS, nwsAlert } from '../../../test/fixtures/alerts';
import { moore } from '../../../test/fixtures/places';
import { outlookFeature, outlookFile, squareAround } from '../../../test/fixtures/spc';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/time/durations';

const DOWN = { status: 503, body: '' };
const NO_REPLY = () => new Promise(() => undefined);
const ALL_MODELS = /nomads|GetFeatureInfo/;
const warningNearby = collection(nwsAlert({ ends: minute(8), geometry: boxEastOf(moore, 18) }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const settle = () => act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
const score = () => screen.queryByTestId('potential-score')?.props.children ?? null;

async function open(path, arrange = http => http) {
  const clock = new FakeClock();
  const app = await renderApp({
    path,
    place: moore,
    clock,
    http: arrange(new FakeHttp(createDemoHttp('quiet', clock))),
  });
  await settle();
  return { ...app, wait: durationMs => (clock.advance(durationMs), settle()) };
}

test('a warning nearby lifts the score, says why, and lets go when it ends', async () => {
  const { http, wait } = await open('potential');
  expect(score()).toBe(1);
  expect(screen.getByText(/Low does not mean safe/)).toBeOnTheScreen();

  http.reply(NWS_WARNINGS, warningNearby);
  await wait(5 * MINUTE_MS);
  expect(score()).toBe(8);
  expect(screen.getByText(/at least 8 because a tornado warning is 11 mi from Moore/)).toBeOnTheScreen();

  http.isOffline = true;
  await wait(3 * MINUTE_MS);
  expect(score()).toBe(1);
  expect(screen.getByText(/warnings not checked. The score may be too low/)).toBeOnTheScreen();
});

test('with no model there is an error card, and a warning still sets its floor', async () => {
  const { http, wait } = await open('potential', http => http.on(ALL_MODELS, DOWN));
  expect(score()).toBeNull();
  expect(screen.getByText('Tornado potential unavailable')).toBeOnTheScreen();

  http.reply(NWS_WARNINGS, warningNearby);
  await wait(5 * MINUTE_MS);
  expect(score()).toBe(8);
  expect(screen.getByText('No model data')).toBeOnTheScreen();

  http.routes = [];
  fireEvent.press(screen.getByText('Retry'));
  await settle();
  expect(screen.getByText('Full coverage')).toBeOnTheScreen();
});

test('the score waits a moment for storm reports, and not at all for the later hours', async () => {
  await open('potential', http => http.on(/wrfsfcf0[3-7]|today\.csv/, NO_REPLY));
  expect(score()).toBeNull();
  await settle();
  await settle();
  expect(score()).toBe(1);
  expect(screen.getAllByLabelText(/: no data$/)).toHaveLength(5);
});

test('the score comes back after the clock is set back into the hour before', async () => {
  const { wait } = await open('potential');
  await wait(-25 * MINUTE_MS);
  expect(score()).toBe(1);
});

test('hours into an outage, the card on Home gives the time of its score', async () => {
  const { http, wait } = await open('home');
  expect(screen.getByTestId('potential-card')).not.toHaveTextContent(/updated/);
  http.isOffline = true;
  await wait(2 * HOUR_MS);
  expect(screen.getByTestId('potential-card')).toHaveTextContent(/updated 4:20 pm/);
});

test('a cached outlook is checked whenever its screen opens, and stays up offline', async () => {
  const { http, openLink, wait } = await open('outlooks');
  expect(screen.getByTestId('outlook-risk')).toHaveTextContent(/No risk area/);

  const reopen = async () => {
    await openLink('settings');
    await wait(HOUR_MS / 2);
    await openLink('outlooks');
    await settle();
  };
  http.reply('day1otlk_cat', outlookFile(outlookFeature('MDT', [[squareAround(moore, 1)]])));
  await reopen();
  expect(screen.getByTestId('outlook-risk')).toHaveTextContent(/Moderate risk/);

  http.isOffline = true;
  await reopen();
  expect(screen.getByTestId('outlook-risk')).toHaveTextContent(/Moderate risk/);
  expect(screen.getByTestId('source-failure')).toHaveTextContent(/Needs connection.*4:50 pm/);
});
