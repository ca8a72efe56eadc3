import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceMetres, offsetByMetres } from '../geo';
import { FRIDAY_EVENING as NOW, ist, SEEDED } from '../testing/instants';
import { DAY, HOUR, istStartOf, MINUTE } from '../time';
import { badgesForScan } from './badges';
import { describeScanLimit, isUnusual, isWithinScanRange, scanLimitFor, shouldFlag } from './scan';
import { userLevel, xpForScan } from './xp';

describe('distance', () => {
  test('one degree of latitude is 111.195 km, and of longitude half that at 60° north', () => {
    expect(distanceMetres({ lat: 12, lng: 77 }, { lat: 13, lng: 77 })).toBeCloseTo(111_195, 0);
    expect(distanceMetres({ lat: 60, lng: 0 }, { lat: 60, lng: 0.01 })).toBeCloseTo(555.98, 1);
  });

  test('exactly 150 m passes anywhere in India, and a centimetre more does not', () => {
    const degrees = (min, max) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(fc.record({ lat: degrees(8, 35), lng: degrees(68, 97) }), (place) => {
        expect(isWithinScanRange(offsetByMetres(place, 150), place)).toBe(true);
        expect(isWithinScanRange(offsetByMetres(place, 0, -150), place)).toBe(true);
        expect(isWithinScanRange(offsetByMetres(place, -150.01), place)).toBe(false);
      }),
      SEEDED,
    );
  });
});

describe('limits', () => {
  const sixToday = [...'abcdef'].map((placeId) => ({ placeId, at: NOW }));

  test('the cooldown is per place, lasts exactly 20 minutes and crosses midnight', () => {
    const at = ist('2027-01-08 23:50');
    const own = [{ placeId: 'a', at }];
    const retryAt = at + 20 * MINUTE;
    expect(scanLimitFor('a', own, retryAt - 1)).toEqual({ code: 'cooldown', retryAt });
    expect(scanLimitFor('a', own, retryAt)).toBeNull();
    expect(scanLimitFor('b', own, at)).toBeNull();
  });

  test('the cooldown is named first, with the time at which both limits have passed', () => {
    const retryAt = ist('2027-01-09 00:00');
    expect(scanLimitFor('a', sixToday, NOW)).toEqual({ code: 'cooldown', retryAt });
    expect(scanLimitFor('z', sixToday, NOW)).toEqual({ code: 'daily_limit', retryAt });
    expect(scanLimitFor('z', sixToday.slice(1), NOW)).toBeNull();
  });

  test('the note names a minute at which the scan will pass', () => {
    const limit = { code: 'cooldown', retryAt: ist('2027-01-08 19:20:01') };
    expect(describeScanLimit(limit, NOW)).toBe('One scan per place every 20 minutes. Next: 19:21.');
  });

  test('no run of attempts gets seven scans into a day, and retryAt is always exact', () => {
    const attempts = fc.array(fc.tuple(fc.constantFrom('a', 'b'), fc.nat(HOUR)), {
      size: 'medium',
    });
    fc.assert(
      fc.property(attempts, (steps) => {
        const own = [];
        let now = NOW;
        for (const [placeId, wait] of steps) {
          const limit = scanLimitFor(placeId, own, (now += wait));
          if (!limit) own.push({ placeId, at: now });
          else {
            expect(scanLimitFor(placeId, own, limit.retryAt - 1)).not.toBeNull();
            expect(scanLimitFor(placeId, own, limit.retryAt)).toBeNull();
          }
          expect(own.filter(({ at }) => at >= istStartOf(DAY, now)).length).toBeLessThan(7);
        }
      }),
      { ...SEEDED, numRuns: 50 },
    );
  });
});

describe('flags', () => {
  const recent = (...counts) => counts.map((count) => ({ count, at: NOW - MINUTE }));

  test.each([
    [30, recent(9, 10, 11), false],
    [31, recent(9, 10, 11), true],
    [500, recent(10, 10), false],
    [500, [{ count: 10, at: NOW - 30 * MINUTE }, ...recent(10, 10)], false],
    [10, recent(0, 0, 5), false],
    [11, recent(0, 0, 5), true],
  ])('a count of %i after %j is flagged: %s', (count, accepted, flagged) => {
    expect(shouldFlag(count, accepted, NOW)).toBe(flagged);
  });

  test('a count is unusual above twice the capacity', () => {
    expect([isUnusual(80, 40), isUnusual(81, 40)]).toEqual([false, true]);
  });
});

describe('rewards', () => {
  test('a scan earns 15 XP after two hours without one, else 10', () => {
    const earlier = [null, NOW - 2 * HOUR, NOW - 2 * HOUR + 1];
    expect(earlier.map((at) => xpForScan(at, NOW))).toEqual([15, 15, 10]);
  });

  test('a level is 100 XP', () => {
    expect([0, 99, 100, 250].map(userLevel)).toEqual([1, 1, 2, 3]);
  });

  test('night owl runs from 23:00 to 05:59, and ten places means ten', () => {
    const isOwl = (time) => badgesForScan(ist(`2027-01-08 ${time}`), 1).includes('night_owl');
    expect(['22:59', '23:00', '05:59', '06:00'].map(isOwl)).toEqual([false, true, true, false]);
    expect(badgesForScan(NOW, 9)).toEqual(['first_scan']);
    expect(badgesForScan(NOW, 10)).toEqual(['first_scan', 'ten_places']);
  });
});
