import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { request } from '@/api/client';
import { FakeSocket } from '@/api/testing/fake-socket';
import { showToast } from '@/components/ui/toast';
import { allowAlerts } from '@/lib/alerts';
import { cache } from '@/queries/cache';
import { usePlanEvents, usePlans } from '@/queries/plans';
import { useSession } from '@/stores/session';
import { useAlerts } from './use-alerts';
import { useLiveEvents } from './use-live-events';

jest.mock('@/api/client', () => ({ request: jest.fn() }));
jest.mock('@/components/ui/toast', () => ({ showToast: jest.fn() }));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const news = (id, more = {}) => ({
  id,
  kind: 'watch',
  title: `Title ${id}`,
  body: 'Body',
  planId: null,
  placeId: 'cafe',
  createdAt: '2027-01-08T13:30:00.000Z',
  read: false,
  ...more,
});
const shown = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);
const titles = () => shown().map(({ title }) => title);
let socket, server;

async function openApp() {
  const app = renderHook(
    () => {
      useLiveEvents();
      useAlerts();
      usePlanEvents();
      return usePlans().data;
    },
    { wrapper: (props) => <QueryClientProvider client={cache} {...props} /> },
  );
  await emit({ type: 'ready', city: 'BLR' });
  await waitFor(() => expect(cache.isFetching()).toBe(0));
  return app;
}

const emit = (event) => act(async () => socket.emit(event));

function send(notification) {
  server.notifications = [notification, ...server.notifications];
  return emit({ type: 'notification', notification });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  server = { notifications: [], plans: [] };
  request.mockImplementation(async () => ({ ...server }));
  globalThis.WebSocket = function () {
    return (socket = new FakeSocket());
  };
  cache.clear();
  cache.setQueryDefaults([], { gcTime: Infinity });
  useSession.setState({ token: 'token', user: { id: 'me', notificationsOn: true } });
});

test('a notification is shown once, through a repeat, a reconnection and a restart', async () => {
  const app = await openApp();
  await send(news('a'));
  await emit({ type: 'notification', notification: news('a') });
  await emit({ type: 'ready', city: 'BLR' });
  await waitFor(() => expect(titles()).toEqual(['Title a']));
  app.unmount();
  cache.clear();

  await openApp();
  await send(news('b'));
  await waitFor(() => expect(titles()).toEqual(['Title a', 'Title b']));
});

test('those missed in a gap come as one summary, without any that are read', async () => {
  await openApp();
  server.notifications = [news('c'), news('b'), news('a', { read: true })];
  await emit({ type: 'ready', city: 'BLR' });

  const summary = { title: '2 new notifications', body: 'Title c', data: { opens: '/inbox' } };
  await waitFor(() => expect(shown()).toEqual([summary]));
});

test('a tap opens the plan or place, and so does the tap that launched the app', async () => {
  const tapOn = (content) => ({ notification: { request: { content } } });
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    tapOn({ data: { opens: '/place/cafe' } }),
  );
  await openApp();
  await send(news('a', { kind: 'plan_changed', planId: 'night' }));
  await waitFor(() => expect(shown()).toHaveLength(1));
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](tapOn(shown()[0]));

  expect(router.navigate.mock.calls).toEqual([['/place/cafe'], ['/plan/night']]);
});

test('without the system’s permission it is a toast', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openApp();
  await send(news('a'));

  await waitFor(() => expect(showToast).toHaveBeenCalledWith('Title a\nBody', expect.anything()));
  expect(shown()).toEqual([]);
});

test('Android is asked for permission although it says "denied" before the first asking', async () => {
  const unasked = { status: 'denied', granted: false, canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValueOnce(unasked);
  await allowAlerts();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a plan event brings the plans up to date', async () => {
  const { result } = await openApp();
  server.plans = [{ id: 'night', status: 'done', madeIt: true, endsAt: '2100-01-01T00:00:00Z' }];
  await emit({ type: 'plan.changed', planId: 'night' });
  await waitFor(() => expect(result.current).toEqual(server.plans));
});
