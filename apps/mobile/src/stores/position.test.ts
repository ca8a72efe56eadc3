import { MINUTE } from '@crowd/core';
import { act, renderHook } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { setDemo, standAt } from './demo';
import { freshPosition, usePosition } from './position';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const HERE = { lat: 12.97, lng: 77.6 };
const watchers = new Set();
const settle = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const permit = (permission) => Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

async function report({ lat = HERE.lat, accuracy = 10, age = 0, mocked = false } = {}) {
  await settle();
  const coords = { latitude: lat, longitude: HERE.lng, accuracy };
  await act(async () =>
    watchers.forEach((watcher) => watcher({ coords, mocked, timestamp: Date.now() - age })),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  permit({ granted: true });
  Location.watchPositionAsync.mockImplementation(async (_, watcher) => {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  });
});

it('waits past an old fix and a rough one, then lets go of the GPS', async () => {
  const asked = freshPosition();
  await report({ lat: 1, age: 5 * MINUTE });
  await report({ lat: 2, accuracy: 151 });
  await report({ accuracy: 150 });
  expect(await asked).toEqual(HERE);
  expect(watchers.size).toBe(0);
});

it.each([
  ['denied', { granted: false, canAskAgain: false }, null],
  ['unasked', { granted: false, canAskAgain: true }, null],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }, {}],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }, {}],
  ['no_fix', { granted: true }, null],
  ['imprecise', { granted: true }, { accuracy: 600 }],
  ['mocked', { granted: true }, { mocked: true }],
])(
  'refuses with "%s" by the deadline, and lets go of the GPS',
  async (problem, permission, fix) => {
    permit(permission);
    const asked = freshPosition().catch((error) => error);
    if (fix) await report(fix);
    await settle(MINUTE);
    expect(await asked).toMatchObject({ problem });
    expect(watchers.size).toBe(0);
  },
);

it('shares one watch between screens, and does not pass its last fix off as fresh', async () => {
  const [first, second] = [renderHook(usePosition), renderHook(usePosition)];
  await report();
  expect(second.result.current).toEqual({ position: HERE, problem: null });

  const asked = freshPosition();
  await report({ lat: 13 });
  expect((await asked).lat).toBe(13);
  expect(watchers.size).toBe(1);
  first.unmount();
  second.unmount();
  await settle();
  expect(watchers.size).toBe(0);
});

it('stands somewhere else only in the demo', async () => {
  permit({ granted: false });
  standAt(HERE);
  await expect(freshPosition()).rejects.toMatchObject({ problem: 'denied' });
  setDemo(true);
  standAt(HERE);
  expect(await freshPosition()).toEqual(HERE);
  setDemo(false);
});

it('never lets a watch open Android’s settings dialog, which could not be declined', async () => {
  renderHook(usePosition);
  await settle();
  const [options] = Location.watchPositionAsync.mock.lastCall;
  expect(options.mayShowUserSettingsDialog).toBe(false);
});
