import type { InboxNotification } from '@crowd/core';
import { router, type Href } from 'expo-router';
import { showToast } from '@/components/ui/toast';

/** A notification as the device shows it. */
export interface Alert {
  id: string;
  title: string;
  body: string;
  opens: Href;
}

export function destinationOf({ kind, planId, placeId }: InboxNotification): Href | null {
  if (planId) return `/plan/${planId}`;
  if (placeId) return `/place/${placeId}`;
  return kind === 'friend_request' ? '/friends' : null;
}

/** Several that came while the app was away make one alert, not a burst. Newest first. */
export function alertFor(fresh: InboxNotification[]): Alert | null {
  const [latest] = fresh;
  if (!latest) return null;
  const { id, title, body } = latest;
  return fresh.length === 1
    ? { id, title, body, opens: destinationOf(latest) ?? '/inbox' }
    : { id, title: `${fresh.length} new notifications`, body: title, opens: '/inbox' };
}

export function toastAlert({ title, body, opens }: Alert): void {
  showToast(`${title}\n${body}`, { label: 'Open', onPress: () => router.navigate(opens) });
}
