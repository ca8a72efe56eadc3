import { describeOpening } from './opening-words';

const minute = (day, hour) => (day * 24 + hour) * 60;
const ist = (wallClock) => Date.parse(`2027-01-${wallClock}+05:30`);
// Monday until 01:00, Friday 18:00 to 01:00 in two spans, and Sunday from 20:00.
const HOURS = [
  [0, 60],
  [minute(4, 18), minute(5, 0)],
  [minute(5, 0), minute(5, 1)],
  [minute(6, 20), minute(7, 0)],
];

it.each([
  ['08T17:59', 'Closed, opens 18:00'],
  ['08T18:00', 'Open until 01:00'],
  ['09T01:00', 'Closed, opens Sun 20:00'],
  ['10T23:00', 'Open until 01:00'],
])('on January %s says "%s"', (at, words) => expect(describeOpening(HOURS, ist(at))).toBe(words));

it('has words for always and never', () => {
  expect(describeOpening([[0, minute(7, 0)]], ist('08T03:00'))).toBe('Open 24 hours');
  expect(describeOpening([], ist('08T03:00'))).toBe('Closed');
});
