import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../time';
import { LEVELS } from './level';
import { isWatchedChange, watchNotifies } from './watch';

test('only a change to quiet or packed is watched for', () => {
  const changes = LEVELS.flatMap((from) =>
    LEVELS.filter((to) => isWatchedChange(from, to)).map((to) => `${from} to ${to}`),
  );
  expect(changes).toEqual([
    'quiet to packed',
    'filling to quiet',
    'filling to packed',
    'packed to quiet',
    'unknown to quiet',
    'unknown to packed',
  ]);
});

test('exactly two hours after an alert, a different level alerts again', () => {
  const watch = { lastNotifiedLevel: 'packed', lastNotifiedAt: 0 };
  expect(watchNotifies(watch, 'quiet', 2 * HOUR - 1)).toBe(false);
  expect(watchNotifies(watch, 'quiet', 2 * HOUR)).toBe(true);
  expect(watchNotifies(watch, 'packed', 100 * HOUR)).toBe(false);
});

test('whatever the levels do, the first change alerts, and alerts alternate two hours apart', () => {
  const change = fc.tuple(fc.constantFrom('quiet', 'packed'), fc.nat(200));
  const property = fc.property(fc.array(change, { minLength: 1, maxLength: 40 }), (changes) => {
    const alerts = [];
    let now = 0;
    for (const [level, minutes] of changes) {
      now += minutes * MINUTE;
      const last = alerts.at(-1) ?? { lastNotifiedLevel: 'unknown', lastNotifiedAt: null };
      if (watchNotifies(last, level, now)) {
        alerts.push({ lastNotifiedLevel: level, lastNotifiedAt: now });
      }
    }
    expect(alerts[0].lastNotifiedLevel).toBe(changes[0][0]);
    alerts.slice(1).forEach((alert, earlier) => {
      expect(alert.lastNotifiedLevel).not.toBe(alerts[earlier].lastNotifiedLevel);
      expect(alert.lastNotifiedAt - alerts[earlier].lastNotifiedAt).toBeGreaterThanOrEqual(
        2 * HOUR,
      );
    });
  });
  fc.assert(property, { seed: 5 });
});
