import AxeBuilder from '@axe-core/playwright';
import { openState } from '../../scripts/browser/openState';
import { SCREEN_STATES } from '../../scripts/browser/screenStates';
import { expect, test } from './app';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

Object.entries(SCREEN_STATES).forEach(([name, state], index) => {
  // Each screen has several states, so taking turns covers both themes at half the cost.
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
