import { INBOX_SIZE, registerForPush, type InboxNotification } from '@crowd/core';
import { useEffect } from 'react';
import { z } from 'zod';
import { request } from '@/api/client';
import { useServerEvent } from '@/api/server-events';
import { diskKeys } from '@/constants/disk-keys';
import { alertFor } from '@/lib/alert';
import { showAlert, startAlerts } from '@/lib/alerts';
import { readFromDisk, writeToDisk } from '@/lib/disk';
import { addToInbox, useInbox } from '@/queries/inbox';
import { useUser } from '@/stores/session';

/** More than an inbox holds, so that nothing still in it is forgotten. */
const IDS_REMEMBERED = 2 * INBOX_SIZE;

/** Each look at the disk waits for the one before, or both could alert for the same thing. */
let turn = Promise.resolve();

async function alertOnce(inbox: InboxNotification[], isWanted: boolean): Promise<void> {
  const shown = (await readFromDisk(diskKeys.alerted, z.array(z.string()))) ?? [];
  const fresh = inbox.filter(({ id, read }) => !read && !shown.includes(id));
  const alert = alertFor(fresh);
  if (!alert) return;
  if (isWanted) await showAlert(alert);
  const ids = [...fresh.map(({ id }) => id), ...shown];
  await writeToDisk(diskKeys.alerted, ids.slice(0, IDS_REMEMBERED));
}

/**
 * Alerts come from the inbox, which the socket adds to and each reconnection fetches again, so one
 * that was sent while the app was away is shown just like one sent now.
 */
export function useAlerts(): void {
  const { notificationsOn } = useUser();
  const { data: inbox } = useInbox();
  useServerEvent('notification', ({ notification }) => addToInbox(notification));
  useEffect(() => startAlerts(), []);

  useEffect(() => {
    if (inbox) turn = turn.then(() => alertOnce(inbox, notificationsOn)).catch(console.warn);
  }, [inbox, notificationsOn]);

  useEffect(() => {
    // The inbox and the socket work without it, and the next launch registers again.
    if (notificationsOn) request(registerForPush).catch(() => undefined);
  }, [notificationsOn]);
}
