import * as fc from 'fast-check';
import { readBirthDate } from './birth-date';

const NOW = Date.parse('2027-01-08T19:00+05:30');

it.each([
  '04/03/2001',
  '4-3-2001',
  '4.3.2001',
  ' 4 / 3 / 2001 ',
  '04032001',
  '2001-03-04',
  '4 Mar 2001',
  '4th March, 2001',
  'March 4, 2001',
  '04MAR2001',
])('reads "%s" as 4 March 2001', (typed) =>
  expect(readBirthDate(typed, NOW)).toEqual({ date: '2001-03-04', spelled: '4 March 2001' }),
);

it.each([
  ['', 'full year'],
  ['4/3/01', 'full year'],
  ['432001', 'full year'],
  ['29/02/2001', 'doesn’t exist'],
  ['03/14/2001', 'day goes first'],
  ['09/01/2027', 'future'],
  ['04/03/1801', 'Check the year'],
])('says what is wrong with "%s"', (typed, cause) => {
  expect(readBirthDate(typed, NOW)).toEqual({ problem: expect.stringContaining(cause) });
});

it('reads back any real day, and never throws on other text', () => {
  const days = fc.date({
    min: new Date('1920-01-01'),
    max: new Date('2026-12-31'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(days, fc.string(), (day, noise) => {
      const date = day.toISOString().slice(0, 10);
      expect(readBirthDate(date.split('-').reverse().join('/'), NOW)).toMatchObject({ date });
      expect(() => readBirthDate(noise, NOW)).not.toThrow();
    }),
    { seed: 1 },
  );
});
