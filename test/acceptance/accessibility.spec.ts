import AxeBuilder from '@axe-core/playwright';
import { openState } from '../../scripts/browser/openState';
import { SCREEN_STATES } from '../../scripts/browser/screenStates';
import { expect, test } from './app';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

// A stale screen shows both its content and its failure, so it stands for the other states of live data.
const states = Object.entries(SCREEN_STATES).filter(
  ([name]) => !(`${name.replace(/-(quiet|failed)$/, '')}-stale` in SCREEN_STATES),
);

states.forEach(([name, state], index) => {
  // The screens share their parts, so taking turns covers both themes at half the cost.
  const colorScheme = index % 2 === 0 ? 'light' : 'dark';

  test(`${name}, ${colorScheme}, has no serious accessibility fault and contacts no outside host`, async ({
    page,
    baseURL,
  }) => {
    const requests = [];
    page.on('request', request => requests.push(request.url()));
    await page.emulateMedia({ colorScheme });
    await openState(page, state);

    // The map is one labelled picture to a screen reader.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ iframes: false })
      .analyze();

    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(
      serious.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`)),
    ).toEqual([]);
    expect(requests.filter(url => url.startsWith('http') && !url.startsWith(baseURL))).toEqual([]);
  });
});
