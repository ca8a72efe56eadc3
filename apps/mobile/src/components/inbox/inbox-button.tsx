import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundButton } from '@/components/ui/round-button';
import { useInbox } from '@/queries/inbox';

export function InboxButton(): ReactElement {
  const unread = useInbox().data?.filter(({ read }) => !read).length ?? 0;
  return (
    <RoundButton
      icon={unread > 0 ? 'notifications' : 'notifications-outline'}
      label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
      selected={unread > 0}
      onPress={() => router.push('/inbox')}
    />
  );
}
