import { CITIES, SERVER_TIME_HEADER } from '@crowd/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { emitServerEvent } from '@/api/server-events';
import { saveCityList } from '@/lib/saved-city-list';
import { counted, listedPlace } from '@/lib/testing/listed-place';
import { cache } from './cache';
import { restoreCityList, useCityListEvents, useCityPlaces } from './city-places';

const mockCalls = [];
jest.mock('axios', () => ({
  create: () => ({
    request: (config) =>
      new Promise((resolve, reject) => mockCalls.push({ config, resolve, reject })),
  }),
  isCancel: () => false,
}));

const EARLIER = '2027-01-08T08:50:00.000Z';
let number = 0;
let cafe;

async function nextCall() {
  await waitFor(() => expect(mockCalls).not.toHaveLength(0));
  return mockCalls.shift();
}

function answer(call, places, etag = 'W/"one"') {
  const now = new Date().toISOString();
  const headers = { etag, [SERVER_TIME_HEADER]: now };
  call.resolve({ status: places ? 200 : 304, headers, data: places && { places, asOf: now } });
  return now;
}

function open() {
  const wrapper = (props) => <QueryClientProvider client={cache} {...props} />;
  const useList = () => {
    useCityListEvents();
    const { data, error, isFetching } = useCityPlaces('BLR');
    return { ...data, error, isFetching };
  };
  return renderHook(useList, { wrapper }).result;
}

const emit = (event) => act(async () => emitServerEvent({ city: 'BLR', ...event }));
const emitLevel = (level) => emit({ type: 'place.level', place: { id: cafe.id, ...level } });
const save = (places) =>
  saveCityList('BLR', { places, asOf: EARLIER, etag: 'W/"saved"' }, CITIES.BLR.centre);

beforeEach(async () => {
  cafe = listedPlace(`cafe${++number}`);
  mockCalls.length = 0;
  cache.clear();
  await AsyncStorage.clear();
});
afterAll(() => cache.clear());

test('a level heard during a slow fetch outlives the older list that the fetch brings', async () => {
  const list = open();
  const slow = await nextCall();
  await emitLevel(counted('packed', 35, Date.now(), 2));
  answer(slow, [{ ...cafe, ...counted('quiet', 5, Date.now(), 1) }]);
  await waitFor(() => expect(list.current.places).toMatchObject([{ level: 'packed' }]));
});

test('an event replaces only its own place, and an older event changes nothing', async () => {
  const list = open();
  answer(await nextCall(), [cafe, listedPlace('other')]);
  await waitFor(() => expect(list.current.places).toHaveLength(2));
  const before = list.current;

  await emitLevel(counted('packed', 35, Date.now(), 3));
  await emitLevel(counted('quiet', 5, Date.now(), 2));
  await waitFor(() => expect(list.current.places[0]).toMatchObject({ level: 'packed' }));
  expect(list.current.places[1]).toBe(before.places[1]);
  expect(list.current.roster).toBe(before.roster);
});

test('the saved copy shows first, and a 304 keeps it and renews its date', async () => {
  await save([cafe]);
  await restoreCityList('BLR');
  const list = open();
  expect(list.current).toMatchObject({ asOf: EARLIER, isFromDisk: true });
  const call = await nextCall();
  expect(call.config.headers['If-None-Match']).toBe('W/"saved"');

  const asOf = answer(call, undefined);
  await waitFor(() => expect(list.current).toMatchObject({ asOf, isFromDisk: false }));
  expect(list.current.places).toEqual([cafe]);
});

test('after a failed fetch the saved copy keeps its date, and a heartbeat tries again', async () => {
  await save([cafe]);
  const list = open();
  (await nextCall()).reject(new Error('No network'));
  await waitFor(() => expect(list.current.error).toBeTruthy());

  await emit({ type: 'ready' });
  await emitLevel(counted('packed', 35, Date.now()));
  await waitFor(() => expect(list.current.places).toMatchObject([{ level: 'packed' }]));
  expect(list.current).toMatchObject({ asOf: EARLIER, error: expect.any(Error) });

  await emit({ type: 'pong' });
  answer(await nextCall(), [cafe, listedPlace('new')]);
  await waitFor(() => expect(list.current.places).toHaveLength(2));
});

test('a change of places during the first fetch starts it again', async () => {
  const list = open();
  const stale = await nextCall();
  await emit({ type: 'places.changed' });
  answer(await nextCall(), [cafe, listedPlace('new')]);
  answer(stale, [cafe]);
  await waitFor(() => expect(list.current.isFetching).toBe(false));
  expect(list.current.places).toHaveLength(2);
});
