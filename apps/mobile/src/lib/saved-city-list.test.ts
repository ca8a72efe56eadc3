import { CITIES, offsetByMetres } from '@crowd/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { diskKeys } from '@/constants/disk-keys';
import { readCityList, saveCityList } from './saved-city-list';
import { counted, listedPlace } from './testing/listed-place';

const KEY = diskKeys.cityPlaces('BLR');
const listOf = (places) => ({ places, asOf: '2027-01-08T08:50:00.000Z', etag: 'W/"tag"' });

test('a saved list comes back with its levels, branches, hours, date and tag', async () => {
  const known = { ...counted('filling', 20.5), branch: '12th Main', hours: [[600, 1380]] };
  const list = listOf([listedPlace('a'), listedPlace('b', 100, 0, known)]);
  await saveCityList('BLR', list, CITIES.BLR.centre);
  expect(await readCityList('BLR')).toEqual({ ...list, roster: list.places, isFromDisk: true });
});

test('of 50,000 places the nearest 5,000 are saved, without the tag of the whole list', async () => {
  const places = Array.from({ length: 50_000 }, (_, at) => listedPlace(`p${at}`, at));
  await saveCityList('BLR', listOf(places), offsetByMetres(CITIES.BLR.centre, 60_000));
  const saved = await readCityList('BLR');
  expect(saved.places.map(({ id }) => id).reverse()).toEqual(
    places.slice(-5000).map(({ id }) => id),
  );
  expect(saved.etag).toBeNull();
});

test('long names in an Indian script still leave the saved list under 1 MB', async () => {
  const name = 'ಕಾಫಿ'.repeat(25);
  const places = Array.from({ length: 5000 }, (_, at) => listedPlace(`p${at}`, at, 0, { name }));
  await saveCityList('BLR', listOf(places), CITIES.BLR.centre);
  expect(Buffer.byteLength(await AsyncStorage.getItem(KEY))).toBeLessThan(1_000_000);
  expect((await readCityList('BLR')).places[0]).toMatchObject({ id: 'p0', name });
});

test.each(['{"format":1,"rows":[["a"', '{"format":1,"asOf":"soon","etag":null,"rows":[]}', '[]'])(
  'a damaged copy is as good as none: %s',
  async (damaged) => {
    await AsyncStorage.setItem(KEY, damaged);
    expect(await readCityList('BLR')).toBeNull();
  },
);
