import { CITIES, HOUR, MINUTE, offsetByMetres } from '@crowd/core';
import { POSITION_MESSAGES } from './position-problems';
import { scanBlockFor } from './scan-block';

const now = Date.parse('2027-01-08T19:00+05:30');
const place = CITIES.BLR.centre;
const away = (metres) => ({ position: offsetByMetres(place, metres), problem: null });
const limit = (code, wait) => ({ code, retryAt: new Date(now + wait).toISOString() });
const blockFor = (given) =>
  scanBlockFor({ online: true, place, reading: away(0), scanLimit: null, now, ...given });

it('gives the first reason: offline, removed, position, too far, cooldown, daily limit', () => {
  let situation = {};
  const reasons = [
    { scanLimit: limit('daily_limit', 5 * HOUR) },
    { scanLimit: limit('cooldown', MINUTE) },
    { reading: away(400) },
    { reading: { ...away(400), problem: 'imprecise' } },
    { place: { ...place, status: 'removed' } },
    { online: false },
  ].map((worse) => blockFor((situation = { ...situation, ...worse })).code);
  expect(reasons).toEqual([
    'daily_limit',
    'cooldown',
    'too_far',
    'imprecise',
    'place_removed',
    'offline',
  ]);
});

it('passes exactly 150 m, and never says that 150 m is too far', () => {
  expect(blockFor({ reading: away(150) })).toBeNull();
  expect(blockFor({ reading: away(151) }).message).toContain('you’re 160 m away');
});

it('gives each position problem its own words, none of them "get closer"', () => {
  const messages = Object.keys(POSITION_MESSAGES).map(
    (problem) => blockFor({ reading: { ...away(400), problem } }).message,
  );
  expect(new Set(messages).size).toBe(messages.length);
  expect(messages.join()).not.toMatch(/closer/i);
});

it('names a minute at which the cooldown is surely over, and then lifts it', () => {
  expect(blockFor({ scanLimit: limit('cooldown', 14.2 * MINUTE) }).message).toContain('19:15');
  expect(blockFor({ scanLimit: limit('cooldown', 0) })).toBeNull();
});

it("says that the day's scans are used up when the last of them was here", () => {
  expect(blockFor({ scanLimit: limit('cooldown', 5 * HOUR) }).message).toContain('after midnight');
});
