import { screen, userEvent } from '@testing-library/react-native';
import fc from 'fast-check';
import { renderApp } from '../../../test/fakes/renderApp';
import { stateFromLink } from './links';

function opened(path) {
  let route = stateFromLink(path).routes.at(-1);
  while (route.state) route = route.state.routes.at(-1);
  return [route.name, route.params];
}

test.each([
  ['/', 'Home', {}],
  ['/Alerts/', 'Alerts', {}],
  ['/home?lat=35.34&lon=-97.49&utm_source=mail', 'Home', { lat: 35.34, lon: -97.49 }],
  ['/alerts/urn%3Aoid%3A2.49.0.1', 'AlertDetail', { id: 'urn:oid:2.49.0.1' }],
  ['/outlooks?day=2&layer=Hail', 'Outlooks', { day: 2, layer: 'hail' }],
  [
    '/explorer?radius=all&min=EF4&max=5&country=ca',
    'Explorer',
    { radius: 'all', min: 4, max: 5, country: 'CA' },
  ],
  ['/explorer?radius=25&from=2012-02-29', 'Explorer', { radius: 25, from: '2012-02-29' }],
  ['/replay/some-id?mode=3D&t=0.5', 'Replay', { id: 'some-id', mode: '3d', t: 0.5 }],
])('%s opens %s', (path, name, params) => {
  expect(opened(path)).toEqual([name, params]);
});

test.each([
  ['/nowhere', 'unknown'],
  ['/event/%E0%A4%A', 'unknown'],
  ['/bad-link?problem=anything', 'unknown'],
  ['/home?lat=35', 'halfPoint'],
  ['/home?lat=&lon=', 'lat'],
  ['/home?lat=95&lon=0', 'lat'],
  ['/outlooks?day=4', 'day'],
  ['/explorer?radius=5000', 'radius'],
  ['/explorer?from=2011-02-30', 'from'],
  ['/explorer?from=2012-01-01&to=2011-01-01', 'datesReversed'],
  ['/explorer?min=4&max=2', 'ratingsReversed'],
  [`/event/${'x'.repeat(3000)}`, 'tooLong'],
])('bad link %# is refused with its cause', (path, problem) => {
  expect(opened(path)).toEqual(['BadLink', { problem }]);
});

test('any text at all opens some screen', () => {
  const starts = fc.constantFrom('', '/', '/event/', '/explorer?', '/home?lat=', '/replay/x?t=');
  fc.assert(
    fc.property(
      starts,
      fc.string({ unit: 'binary' }),
      (start, rest) => typeof opened(start + rest)[0] === 'string',
    ),
    { seed: 1950 },
  );
});

test('a bad link gives a plain message and a way home', async () => {
  await renderApp({ path: 'outlooks?day=9' });
  expect(await screen.findByText('“day” must be 1, 2 or 3.')).toBeVisible();

  await userEvent.press(screen.getByRole('button', { name: 'Go to Home' }));

  expect(screen.queryByText('This link does not work')).toBeNull();
});
