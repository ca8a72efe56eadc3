import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { isAdult } from './rules/age';
import { FRIDAY_EVENING as NOW, ist, SEEDED } from './testing/instants';
import {
  DAY,
  describeAge,
  describeMoment,
  formatIst,
  HOUR,
  istStartOf,
  istWeekHour,
  istWeekStart,
  MINUTE,
  outingDayStart,
} from './time';

const instants = fc.integer({ min: ist('2020-01-01 00:00'), max: ist('2040-01-01 00:00') });

describe.each(['UTC', 'Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'on a host in %s',
  (zone) => {
    beforeAll(() => void vi.stubEnv('TZ', zone));
    afterAll(() => void vi.unstubAllEnvs());

    test('the day, the night out and the week each turn on their IST boundary', () => {
      expect(istStartOf(DAY, ist('2027-01-08 23:59:59.999'))).toBe(ist('2027-01-08 00:00'));
      expect(istStartOf(DAY, ist('2027-01-09 00:00'))).toBe(ist('2027-01-09 00:00'));
      expect(outingDayStart(ist('2027-01-09 05:59:59.999'))).toBe(ist('2027-01-08 06:00'));
      expect(outingDayStart(ist('2027-01-09 06:00'))).toBe(ist('2027-01-09 06:00'));
      expect(istWeekStart(ist('2027-01-10 23:59:59.999'))).toBe(ist('2027-01-04 00:00'));
      expect(istWeekStart(ist('2027-01-11 00:00'))).toBe(ist('2027-01-11 00:00'));
      expect(istWeekHour(ist('2027-01-10 00:10'))).toEqual({ weekday: 0, hour: 0 });
    });

    test("any instant reads as it does in the time zone database's Asia/Kolkata", () => {
      fc.assert(
        fc.property(instants, (at) => {
          const expected = new Date(at).toLocaleString('sv', { timeZone: 'Asia/Kolkata' });
          expect(formatIst(at, 'yyyy-MM-dd HH:mm:ss')).toBe(expected);
          expect(formatIst(istWeekStart(at), 'EEEE HH:mm:ss')).toBe('Monday 00:00:00');
          expect(Math.floor((at - istWeekStart(at)) / (7 * DAY))).toBe(0);
        }),
        SEEDED,
      );
    });

    test('someone is 18 from IST midnight on their birthday, and 29 February from 1 March', () => {
      expect(isAdult('2009-01-08', ist('2027-01-07 23:59:59'))).toBe(false);
      expect(isAdult('2009-01-08', ist('2027-01-08 00:00'))).toBe(true);
      expect(isAdult('2008-02-29', ist('2026-02-28 23:59'))).toBe(false);
      expect(isAdult('2008-02-29', ist('2026-03-01 00:00'))).toBe(true);
      expect(isAdult('9990-01-01', NOW)).toBe(false);
    });
  },
);

test.each([
  [-5000, 'just now'],
  [MINUTE - 1, 'just now'],
  [MINUTE, '1 min ago'],
  [HOUR - 1, '59 min ago'],
  [HOUR, '1 h ago'],
  [DAY, '1 day ago'],
  [9 * DAY, '9 days ago'],
])('an age of %i ms is "%s"', (age, words) => {
  expect(describeAge(NOW - age, NOW)).toBe(words);
});

test('a moment carries its date unless it is today', () => {
  expect(describeMoment(ist('2027-01-08 14:20'), NOW)).toBe('14:20');
  expect(describeMoment(ist('2027-01-07 23:59'), NOW)).toBe('7 Jan, 23:59');
});
