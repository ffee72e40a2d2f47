import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../../../test/fakes/renderApp';
import { MINUTE_MS } from '../../utils/time/durations';

const MOORE = 'us-20130520-1956-3528n9763w';
const OAKVILLE = 'ca-20070622-2355-4980n9793w';
const SLOW = { timeout: 30_000 };

const timeline = () => screen.getByRole('adjustable');
const readout = () => timeline().props['aria-valuetext'];

async function openReplay(link, options) {
  const app = await renderApp({ path: `replay/${link}`, ...options });
  await screen.findByRole('button', { name: /^Map credits/ }, SLOW);
  return app;
}

test('a replay opens playing, tells the map nothing as it runs, and can be played again', async () => {
  const { clock, map } = await openReplay(MOORE);
  await screen.findByText('Tornado Warning', {}, SLOW);
  const playbackMessages = () => map.messages().filter(({ playback, replay }) => playback || replay).length;
  const sentAtStart = playbackMessages();

  clock.advance(MINUTE_MS);
  await screen.findByText('3:26', {}, SLOW);
  expect(playbackMessages()).toBe(sentAtStart);

  clock.advance(MINUTE_MS);
  const play = await screen.findByRole('button', { name: 'Play' }, SLOW);
  expect(readout()).toBe('3:35 pm CDT, 39 of 39 min');
  fireEvent.press(play);
  expect(map.shown().playback).toEqual({ fraction: 0, sinceMs: clock.nowMs(), speed: 30 });
});

test('a screen reader can move the timeline and open a warning, which pauses the replay', async () => {
  await openReplay(MOORE);
  fireEvent(timeline(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(readout()).toBe('2:57 pm CDT, 1 of 39 min');

  fireEvent.press(screen.getByRole('button', { name: 'Warnings' }));
  const [first] = await screen.findAllByTestId('warning-row', {}, SLOW);
  expect(screen.getByText('In force at 2:57 pm')).toBeTruthy();
  fireEvent.press(first);
  await screen.findByText('Open in archive', {}, SLOW);

  expect(screen.getByLabelText('Play', { includeHiddenElements: true })).toBeTruthy();
});

test('a step while playing goes on from the playhead, though the clock has not yet changed', async () => {
  const { clock, map } = await openReplay(MOORE);
  fireEvent.press(screen.getByText('1×'));
  clock.advance(0.78 * MINUTE_MS);
  fireEvent(timeline(), 'keyDown', { nativeEvent: { key: 'ArrowRight' } });
  expect(map.shown().playback.fraction).toBeCloseTo(0.02 + 0.01, 4);
});

test('the point in a link is marked and named', async () => {
  const { map } = await openReplay(`${MOORE}?t=0.5&lat=35.222&lon=-97.439`);
  await screen.findByText('The dot marks Norman, OK', {}, SLOW);
  expect(map.shown().markers).toMatchObject([{ label: 'Norman' }]);
});

test('offline, it plays and says that the warnings need a connection, with a retry', async () => {
  const { http, map } = await openReplay(MOORE, { scenario: 'offline' });
  await screen.findByText('Warnings not loaded', {}, SLOW);
  expect(screen.getByText('Needs connection')).toBeTruthy();
  expect(map.shown().playback.sinceMs).not.toBeNull();

  http.reply('sbw_by_line', { features: [] });
  fireEvent.press(screen.getByText('Warnings not loaded'));
  await screen.findByText('No archived warning here at this time', {}, SLOW);
});

test('a Canadian touchdown says what is not on record, and offers no radar', async () => {
  await openReplay(`${OAKVILLE}?t=0.5`);
  await screen.findByText('Warning polygons are not on record', {}, SLOW);
  expect(screen.getByText('Touchdown only: no path is on record')).toBeTruthy();
  expect(screen.queryByText('Radar')).toBeNull();
});

test('with "reduce motion" it waits to be played', async () => {
  const setting = jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  const { map } = await openReplay(MOORE);
  setting.mockResolvedValue(false);
  expect(map.shown().playback.sinceMs).toBeNull();
  expect(screen.getByRole('button', { name: 'Play' })).toBeTruthy();
});

test('an unknown id gives a plain message', async () => {
  await renderApp({ path: 'replay/nothing' });
  expect(await screen.findByText('Nothing to replay', {}, SLOW)).toBeTruthy();
});
