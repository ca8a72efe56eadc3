import { expect, test } from 'vitest';
import { spot } from '../testing/fixtures';
import { toRecord } from './to-record';

const clean = (names, kind = 'cafe', source = 'osm', more = {}) =>
  toRecord({
    where: '',
    source,
    sourceId: null,
    names: [names].flat(),
    kinds: [kind],
    position: spot(),
    ...more,
  });

test.each([
  ['  Kettle \u200b Lane ', 'Kettle Lane'],
  ['kettle and lane', 'Kettle and Lane'],
  ['BBX KETTLE BAR', 'BBX Kettle Bar'],
  ['abKettle', 'abKettle'],
  ['Kettle Cafe - Best Cafe in Town | Coffee Near Me', 'Kettle Cafe'],
  ['Kettle. Nice on the rooftop. clean toilets', 'Kettle'],
  ['Kettle Cafe, Indiranagar, Bangalore', 'Kettle Cafe'],
  ['Kettle кафе', 'Kettle'],
  ['केतली कैफे', 'केतली कैफे'],
  ['1987', '1987'],
  ['Kettle 👩‍🍳', 'Kettle'],
])('"%s" is shown as "%s"', (raw, name) => expect(clean(raw).name).toBe(name));

test('an English name leads, and an Indian one stays searchable', () => {
  expect(clean(['केतली', 'Kettle', 'Чайник'])).toMatchObject({
    name: 'Kettle',
    otherNames: ['केतली'],
  });
});

test.each([
  'cafe',
  'Bar and Restaurant',
  'C',
  '8',
  '9876543210',
  'Cafes_41',
  'Koramangala',
  'пирожки',
  'qwrt',
  '???',
])('"%s" names nothing', (name) => expect(clean(name).reason).toBe('empty_name'));

test.each([
  ['CCD', 'Cafe Coffee Day', null],
  ['Café Coffe Day Express', 'Cafe Coffee Day', null],
  ['Starbucks Coffee - Heron Mall', 'Starbucks', 'Heron Mall'],
  ['Chaayos Cafe at Koramangala', 'Chaayos', null],
  ['the beer café', 'The Beer Cafe', null],
  ['Costa Rica Cafe', 'Costa Rica Cafe', null],
])('"%s" is %s, branch %s', (raw, name, branch) =>
  expect(clean(raw)).toMatchObject({ name, branch }),
);

test.each([
  ['Kettle', 'cafe', 'osm', 'cafe'],
  ['Otter Bar and Restaurant', 'restaurant', 'osm', 'pub'],
  ['Otter Restobar', 'cafe', 'osm', 'pub'],
  ["Otter's Beach Shack", 'restaurant', 'osm', 'pub'],
  ['Kettle Cafe', 'restaurant', 'osm', 'cafe'],
  ['Kettle Bakery & Cafe', 'cafe', 'osm', 'cafe'],
  ['College Street Cafe', 'cafe', 'osm', 'cafe'],
  ['Anvil', 'gym', 'osm', 'gym'],
  ['Anvil Fitness', 'sports_centre', 'osm', 'gym'],
  ['Owl', 'nightclub', 'osm', 'party'],
  ['Owl Nightclub', 'dance_club', 'overture', 'party'],
  ['Owl Lounge', 'dance_club', 'overture', 'pub'],
  ['Kettle Pizza', 'Cafés', 'list', 'cafe'],
  ['Owl', 'Party', 'list', 'party'],
])('"%s", a %s in %s, is a %s', (name, kind, source, category) =>
  expect(clean(name, kind, source).category).toBe(category),
);

test.each([
  ['Heron Cyber Cafe', 'cafe', 'osm', 'not_a_venue'],
  ['Heron Tea Stall', 'cafe', 'osm', 'not_a_venue'],
  ['Heron Juice Centre', 'cafe', 'list', 'not_a_venue'],
  ['Heron Sweets', 'cafe', 'osm', 'not_a_venue'],
  ['Staff Canteen', 'cafe', 'osm', 'not_a_venue'],
  ['Heron Wines', 'bar', 'osm', 'not_a_venue'],
  ['Heron Yoga', 'fitness_centre', 'osm', 'not_a_venue'],
  ['GB Road', 'nightclub', 'osm', 'not_a_venue'],
  ['Heron Dance Academy', 'dance_club', 'overture', 'not_a_venue'],
  ['Heron Furniture', 'bar', 'overture', 'unsupported'],
  ['Heron Cafe and Lunch Home', 'cafe', 'overture', 'unsupported'],
  ['Heron Music', 'music_venue', 'overture', 'unsupported'],
  ['Heron Swimming Pool', 'sports_centre', 'osm', 'unsupported'],
  ['Heron Palace', 'events_venue', 'osm', 'other_kind'],
  ['Heron Udupi Cafe', 'restaurant', 'osm', 'other_kind'],
  ['Heron Bar (Closed Down)', 'bar', 'overture', 'closed'],
])('"%s", a %s in %s, is dropped as %s', (name, kind, source, reason) =>
  expect(clean(name, kind, source).reason).toBe(reason),
);

test('a "cafe" that serves only juice is a counter', () => {
  expect(clean('Heron', 'cafe', 'osm', { cuisine: 'juice;ice_cream' }).reason).toBe('not_a_venue');
  expect(clean('Heron', 'cafe', 'osm', { cuisine: 'juice;coffee_shop' }).category).toBe('cafe');
});
