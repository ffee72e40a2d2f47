import { contrast } from '../../../../test/contrast';
import tokens from './tokens.json';

const tooFaint = pairs => pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5);

test.each(['light', 'dark'])('text keeps 4.5:1 on every ground of the %s theme', scheme => {
  const colors = tokens.color[scheme];
  const inks = [colors.text, colors.textSecondary, colors.textTertiary, colors.accent, colors.danger];
  const grounds = [colors.background, colors.surface, colors.surfaceRaised, colors.tabBar];
  const pairs = [
    ...inks.flatMap(ink => grounds.map(ground => [ink, ground])),
    [colors.text, colors.selected],
    [colors.onAccent, colors.accent],
    [colors.onAccentContainer, colors.accentContainer],
  ];
  expect(tooFaint(pairs)).toEqual([]);
});

test('text keeps 4.5:1 on every badge and banner', () => {
  const pairs = [
    ...Object.values(tokens.rating).map(({ text, fill }) => [text, fill]),
    ...Object.values(tokens.warningPolygon).map(({ onBadge, badge }) => [onBadge, badge]),
    ...Object.values(tokens.outlook).map(({ onBanner, banner }) => [onBanner, banner]),
  ];
  expect(tooFaint(pairs)).toEqual([]);
});
