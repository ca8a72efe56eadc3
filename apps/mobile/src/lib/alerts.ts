import * as Notifications from 'expo-notifications';
import { router, type Href } from 'expo-router';
import { toastAlert, type Alert } from './alert';

const CHANNEL_ID = 'alerts';

/** Android 13 shows its permission prompt only once a channel exists. It does nothing on iOS. */
async function ensureChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Watches, plans and friends',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Asks the system's permission, for as long as the system allows asking. */
export async function allowAlerts(): Promise<void> {
  // Not `status`, which on Android is "denied" even before the first asking.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return;
  await ensureChannel();
  await Notifications.requestPermissionsAsync();
}

/** Without the system's permission it is a toast, since the app is open anyway. */
export async function showAlert(alert: Alert): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return toastAlert(alert);
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: alert.id,
    content: { title: alert.title, body: alert.body, data: { opens: alert.opens } },
    trigger: { channelId: CHANNEL_ID },
  });
}

function openTapped(response: Notifications.NotificationResponse | null): void {
  const opens = response?.notification.request.content.data?.opens;
  if (typeof opens !== 'string') return;
  Notifications.clearLastNotificationResponse();
  router.navigate(opens as Href);
}

/** Shows alerts over the open app and follows taps, the one that launched it too, until stopped. */
export function startAlerts(): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent one.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  openTapped(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(openTapped);
  return () => taps.remove();
}
