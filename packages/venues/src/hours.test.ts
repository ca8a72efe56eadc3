import { isOpenAt } from '@crowd/core';
import { expect, test } from 'vitest';
import { weeklyHours } from './hours';

const isOpen = (text, ist) => isOpenAt(weeklyHours(text), Date.parse(`${ist}+05:30`));

test('hours become minutes since Monday', () => {
  expect(weeklyHours('Mo 09:00-17:30; We 10:00-12:00,14:00-15:00')).toEqual([
    [540, 1050],
    [3480, 3600],
    [3720, 3780],
  ]);
  expect(weeklyHours('24/7')).toEqual([[0, 10_080]]);
});

test('Sunday night runs into Monday morning', () => {
  expect(isOpen('Su 20:00-02:00', '2027-01-04T01:59')).toBe(true);
  expect(isOpen('Su 20:00-02:00', '2027-01-04T02:00')).toBe(false);
});

test.each([
  ['5:30-21:00', '05:30-21:00'],
  ['11am to 11pm', '11:00-23:00'],
  ['Mo-Sa 5:30\u202fAM-12:30\u202fAM', 'Mo-Sa 05:30-00:30'],
  ['PH,Mo-Su 08:00-23:30', '08:00-23:30'],
])('"%s" means "%s"', (typed, plain) => {
  expect(weeklyHours(typed)).toEqual(weeklyHours(plain));
  expect(weeklyHours(plain)).not.toBeNull();
});

test.each([
  '21:30',
  '18:00+',
  '9-5',
  '10:00-7:00',
  'Mo-Fr',
  'Nov-Apr 10:00-20:00',
  '08:00-sunset',
  'Mo-Fr 09:00-18:00; PH off',
  'ask at 5',
])('"%s" is unknown, not guessed', (text) => expect(weeklyHours(text)).toBeNull());
