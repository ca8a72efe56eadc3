import { describeDistance } from './distance';

it.each([
  [0, '10 m'],
  [144, '140 m'],
  [994, '990 m'],
  [996, '1.0 km'],
  [9940, '9.9 km'],
  [9960, '10 km'],
])('writes %d metres as %s', (metres, words) => expect(describeDistance(metres)).toBe(words));
