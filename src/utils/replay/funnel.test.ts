import { funnelAt } from './funnel';

test('a narrow tornado is a rope, and the widest is a wedge wider than it is tall', () => {
  const wedge = funnelAt(4184, 0.5);
  expect(funnelAt(35, 0.5).footRadius).toBeLessThan(0.02);
  expect(2 * wedge.footRadius + wedge.flare).toBeGreaterThan(1);
});

test('the funnel comes down at touchdown and ropes out at the end', () => {
  const [forming, mature, dying] = [0, 0.5, 1].map(life => funnelAt(1737, life));

  expect(forming.reach).toBeLessThan(mature.reach);
  expect(dying.footRadius).toBeLessThan(mature.footRadius / 10);
  expect(dying.sway).toBeGreaterThan(mature.sway * 3);
});
