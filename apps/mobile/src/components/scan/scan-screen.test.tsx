import { BADGES, MINUTE } from '@crowd/core';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { request } from '@/api/client';
import { Refusal, Unreachable } from '@/api/errors';
import { showToast } from '@/components/ui/toast';
import { POSITION_MESSAGES, PositionError } from '@/lib/position-problems';
import { about, frame, OPENING, settledOn } from '@/lib/scan/testing/readings';
import { freshPosition } from '@/stores/position';
import { ScanScreen } from './scan-screen';

const HERE = { lat: 12.97, lng: 77.6 };
const PLACE = { id: 'p1', name: 'Test Café', status: 'active', ...HERE };
const RESULT = {
  scan: { count: 20, flagged: false },
  xpGained: 15,
  badges: [BADGES.night_owl],
  place: { ...PLACE, level: 'filling', medianCount: 20 },
};
const COOLING = { code: 'cooldown', retryAt: new Date(Date.now() + 15 * MINUTE).toISOString() };
let mockPage;
let mockReport;

jest.mock(
  '@crowd/counter',
  () => jest.requireActual('@/lib/scan/testing/readings').scriptedCounter,
);
jest.mock('./live-camera', () => ({ LiveCamera: ({ report }) => void (mockReport = report) }));
jest.mock('@/api/client');
jest.mock('@/components/ui/toast');
jest.mock('@/components/ui/icon', () => ({ Icon: () => null }));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('@/queries/place', () => ({
  usePlacePage: () => ({ data: mockPage }),
  applyLevelToPage: jest.fn(),
}));
jest.mock('@/stores/position', () => ({
  usePosition: () => ({ position: mockPage.place, problem: null }),
  freshPosition: jest.fn(),
}));
jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  router: { dismissTo: jest.fn() },
  useLocalSearchParams: () => ({ id: 'p1' }),
  useFocusEffect: () => {},
}));

const see = (...events) => act(() => events.forEach(mockReport));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const confirm = () => press('Confirm for Test Café');
const confirmButton = () => screen.getByRole('button', { name: 'Confirm for Test Café' });
const field = () => screen.getByLabelText('People counted');
const keysSent = () => request.mock.calls.map(([, { headers }]) => headers['idempotency-key']);

function open(...events) {
  render(<ScanScreen />);
  see(...OPENING, ...events);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPage = { place: PLACE, scanLimit: null };
  onlineManager.setOnline(true);
  freshPosition.mockResolvedValue({ ...HERE, accuracy: 8 });
  request.mockResolvedValue(RESULT);
});

test('the total and the coverage grow, and Confirm waits until the count has settled', () => {
  open(frame({ estimate: about(8), coverage: 0.15 }));
  expect(field()).toHaveDisplayValue('8');
  expect(confirmButton()).toBeDisabled();
  see(settledOn(20, { coverage: 0.5 }));
  expect(screen.getByText('Count settled')).toBeTruthy();
  expect(screen.getByText('Likely 15 to 27')).toBeTruthy();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 180 });
  expect(confirmButton()).toBeEnabled();
});

test.each([
  ['Slower', frame({ hint: 'slower' })],
  ['Too dark', frame({ hint: 'too_dark' })],
  ['Lens covered', frame({ hint: 'lens_covered' })],
  ['Hold the phone upright', frame({}, { pose: { upright: false } })],
])('it says "%s" when that is so, and shows no 0', (title, event) => {
  open(event);
  expect(screen.getByText(title)).toBeTruthy();
  expect(field()).toHaveDisplayValue('');
  expect(confirmButton()).toBeDisabled();
});

test('a crowd too dense to count is "at least"', () => {
  open(settledOn(60, { estimate: about(60, true) }));
  expect(screen.getByText(/^At least 60/)).toBeTruthy();
});

test('only count, lat and lng are sent, and the result leads back to the place', async () => {
  open(settledOn(20));
  await confirm();
  expect(request.mock.calls.map(([, { body }]) => body)).toEqual([{ count: 20, ...HERE }]);
  for (const text of ['+15 XP', 'New badge: Night owl', 'Filling up · 20', /5 XP is a bonus/]) {
    expect(screen.getByText(text)).toBeTruthy();
  }
  await press('Done');
  expect(router.dismissTo).toHaveBeenCalledWith('/place/p1');
});

test('a flagged scan is explained, and promises no XP yet', async () => {
  request.mockResolvedValue({ ...RESULT, scan: { count: 20, flagged: true }, xpGained: 0 });
  open(settledOn(20));
  await confirm();
  expect(screen.getByText(/a moderator will look at it/)).toBeTruthy();
  expect(screen.queryByText(/^\+\d+ XP/)).toBeNull();
});

test('a typed count out of range gets an error beside it, and cannot be sent', () => {
  open(settledOn(20));
  fireEvent.changeText(field(), '501');
  expect(screen.getByText('Type a whole number from 0 to 500')).toBeTruthy();
  expect(confirmButton()).toBeDisabled();
});

test('nothing is sent during a second look', async () => {
  open(settledOn(20));
  fireEvent.changeText(field(), '200');
  await confirm();
  await press('Change it');
  expect(request).not.toHaveBeenCalled();
  expect(field()).toHaveDisplayValue('200');
});

test.each(['denied', 'approximate', 'no_fix', 'imprecise', 'mocked'])(
  'a %s position has its own message, sends nothing and keeps the count',
  async (problem) => {
    freshPosition.mockRejectedValue(new PositionError(problem));
    open(settledOn(20));
    await confirm();
    expect(screen.getByText(POSITION_MESSAGES[problem])).toBeTruthy();
    expect(request).not.toHaveBeenCalled();
    expect(field()).toHaveDisplayValue('20');
  },
);

test.each(['too_far', 'cooldown', 'daily_limit', 'place_removed', 'rate_limited'])(
  'a %s refusal is shown in the server’s words, and keeps the count',
  async (code) => {
    request.mockRejectedValue(new Refusal({ code, message: `Refused: ${code}` }));
    open(settledOn(20));
    await confirm();
    expect(screen.getByText(`Refused: ${code}`)).toBeTruthy();
    expect(field()).toHaveDisplayValue('20');
  },
);

test('a retry has the same key, even if the lost scan has started a cooldown', async () => {
  request.mockRejectedValue(new Unreachable());
  open(settledOn(20));
  await confirm();
  mockPage = { place: PLACE, scanLimit: COOLING };
  screen.rerender(<ScanScreen />);
  await confirm();
  await press('1 more');
  await confirm();
  const [first, retry, changed] = keysSent();
  expect(retry).toBe(first);
  expect(changed).toEqual(expect.not.stringMatching(first));
});

test('a known cooldown blocks Confirm from the start', () => {
  mockPage = { place: PLACE, scanLimit: COOLING };
  open(settledOn(20));
  expect(screen.getByText(/every 20 minutes/)).toBeTruthy();
  expect(confirmButton()).toBeDisabled();
});

test('offline blocks Confirm, and coming back sends nothing by itself', async () => {
  open(settledOn(20));
  act(() => onlineManager.setOnline(false));
  expect(screen.getByText(/You’re offline/)).toBeTruthy();
  await confirm();
  await act(async () => onlineManager.setOnline(true));
  expect(request).not.toHaveBeenCalled();
  expect(confirmButton()).toBeEnabled();
});

test('someone who leaves while sending is told if it failed', async () => {
  let fail;
  freshPosition.mockReturnValue(new Promise((_, reject) => (fail = reject)));
  open(settledOn(20));
  await confirm();
  screen.unmount();
  await act(async () => fail(new PositionError('no_fix')));
  expect(showToast).toHaveBeenCalledWith(expect.stringMatching(/^Your count was not sent/));
});

test('the privacy card turns the camera off, and closing it carries on', async () => {
  open(frame({ estimate: about(8) }));
  await press('Show someone that nothing is recorded');
  expect(screen.getByText('No photo or video is kept or sent.')).toBeTruthy();
  expect(screen.queryByText('Turn slowly', { includeHiddenElements: true })).toBeNull();
  await press('Close');
  expect(screen.getByText('Opening the camera')).toBeTruthy();
});

test('the privacy card cannot open while a result is on its way', async () => {
  freshPosition.mockReturnValue(new Promise(() => {}));
  open(settledOn(20));
  await confirm();
  expect(screen.getByRole('button', { name: /nothing is recorded/ })).toBeDisabled();
});
