import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/fakes/renderApp';
import { product } from '../../../test/fixtures/warningArchive';

const MOORE = 'event/us-20130520-1956-3528n9763w';
const MAYFIELD = 'event/us-20211211-0254-3648n8914w';
const GREENSBURG = 'event/us-20070505-0203-3739n9938w';
const SLOW = { timeout: 30_000 };

test('shows a tornado’s record, its lead time and the place in the link, and shares it', async () => {
  const { share } = await renderApp({ path: `${MOORE}?lat=35.222&lon=-97.439` });
  expect(await screen.findByTestId('lead-time', {}, SLOW)).toHaveTextContent(/^16 min of warning/);
  for (const fact of [
    'May 20, 2013 · 2:56 pm–3:35 pm CDT',
    '1,900 yd',
    '212',
    '35.284° N, 97.628° W',
    'Surveyed',
    'NOAA SPC · NWS survey',
  ]) {
    expect(screen.getByText(fact)).toBeOnTheScreen();
  }
  expect(await screen.findByText('Norman, OK')).toBeOnTheScreen();
  expect(screen.getByText(/^7\.\d mi from the path$/)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Share'));
  expect(share.share).toHaveBeenCalledWith({
    title: 'Moore, OK',
    message: 'Moore, OK: EF5 tornado of May 20, 2013',
    url: `stormwake://${MOORE}`,
  });
});

test('scrolling the details raises the sheet, and pulling down at their top lowers it', async () => {
  await renderApp({ path: GREENSBURG });
  const row = await screen.findByText('Warning polygons are not on record', {}, SLOW);
  const dragTo = y => fireEvent(row, 'scrollEndDrag', { nativeEvent: { contentOffset: { y } } });
  dragTo(40);
  expect(await screen.findByLabelText('Collapse')).toBeOnTheScreen();
  dragTo(0);
  expect(await screen.findByLabelText('Expand')).toBeOnTheScreen();
});

test('gives no lead time from before polygons were on record, and a plain message for an unknown id', async () => {
  const { openLink } = await renderApp({ path: GREENSBURG });
  expect(await screen.findByText('Warning polygons are not on record', {}, SLOW)).toBeOnTheScreen();
  expect(screen.queryByTestId('lead-time')).toBeNull();
  expect(screen.queryByTestId('town-row')).toBeNull();

  await openLink('event/2011-tus-0427');
  expect(await screen.findByText('Tornado not found')).toBeOnTheScreen();
});

test('shows a warning’s tags, times and text, markup and all, opens it in the browser, and steps to the one before', async () => {
  const { http, links, openLink } = await renderApp({ path: 'sources' });
  http.reply('nwstext', product(38, '<b>"Take cover"</b> {{now}}'));
  await openLink(`${MAYFIELD}/warning/PAH-TO-38-202112110326-KPAH-WFUS00-TORPAH`);

  expect(await screen.findByTestId('warning-text', {}, SLOW)).toHaveTextContent(
    /<b>"Take cover"<\/b> \{\{now\}\}/,
  );
  for (const fact of ['Tornado Emergency', 'PDS', '9:26 pm CST', '9:35 pm CST']) {
    expect(screen.getByText(fact)).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByText('Open in archive'));
  expect(links.openInBrowser).toHaveBeenCalledWith(expect.stringContaining('/vtec/?year=2021&wfo=KPAH'));

  fireEvent.press(screen.getByText('Earlier'));
  expect(await screen.findByText('NWS office PAH · No. 36')).toBeOnTheScreen();
});
