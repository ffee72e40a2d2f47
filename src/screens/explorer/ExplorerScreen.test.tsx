import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/fakes/renderApp';
import { joplin, moore } from '../../../test/fixtures/places';

const PATIENCE = { timeout: 30_000 };

async function press(name) {
  const button = await screen.findByRole('button', { name }, PATIENCE);
  await act(async () => fireEvent.press(button));
}

const expectTotal = text =>
  waitFor(() => expect(screen.getByTestId('explorer-count')).toHaveTextContent(text), PATIENCE);

test('a point pressed on the map can be saved, and the active place stays where it was', async () => {
  const { map, storage } = await renderApp({ path: 'explorer', place: moore });
  await expectTotal(/near Moore/);
  await waitFor(() => expect(map.shown().ring).toMatchObject({ radiusKm: 50 }), PATIENCE);

  await map.longPress(joplin);
  await expectTotal(/near Joplin/);
  await press('Save Joplin, MO');

  await waitFor(async () => expect(await storage.keys()).toContain(`place/${joplin.id}`), PATIENCE);
  expect(await storage.get('settings')).toContain(moore.id);
  await press('Near place');
  await expectTotal(/near Moore/);
});

test('a famous outbreak puts each listed tornado on the map, and can be replayed', async () => {
  const { map } = await renderApp({ path: 'explorer?outbreak=all' });
  await press('1974 Super Outbreak');
  await expectTotal(/tornadoes, Apr 3–4/);

  await waitFor(() => {
    const drawnCount = map.shown().tracks.flatMap(group => group.paths).length;
    expect(screen.getByTestId('explorer-count')).toHaveTextContent(new RegExp(`^${drawnCount} `));
  }, PATIENCE);
  await press('Replay outbreak');
  await waitFor(() => expect(map.shown().replay).toBeTruthy(), PATIENCE);
});

test('a filter narrows the list of outbreaks', async () => {
  await renderApp({ path: 'explorer?outbreak=all&from=1974-01-01&to=1974-12-31' });
  expect(await screen.findByTestId('outbreak-row', {}, PATIENCE)).toHaveTextContent(/1974 Super Outbreak/);
});

test('a link to an outbreak that does not exist says so', async () => {
  await renderApp({ path: 'explorer?outbreak=1925-tri-state' });
  expect(
    await screen.findByText('It must name one of the famous outbreaks.', {}, PATIENCE),
  ).toBeOnTheScreen();
});
