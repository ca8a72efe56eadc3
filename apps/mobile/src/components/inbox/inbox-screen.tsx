import { describeAge, type InboxNotification } from '@crowd/core';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DetailPage } from '@/components/ui/detail-page';
import { EmptyView } from '@/components/ui/empty-view';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Note } from '@/components/ui/note';
import { QueryView } from '@/components/ui/query-view';
import { destinationOf } from '@/lib/alert';
import { markRead, useInbox } from '@/queries/inbox';
import { useNow } from '@/stores/clock';
import { useUser } from '@/stores/session';

const ICONS: Record<InboxNotification['kind'], IconName> = {
  watch: 'eye-outline',
  friend_request: 'person-add-outline',
  invitation: 'mail-outline',
  plan_changed: 'create-outline',
  plan_role: 'key-outline',
  plan_cancelled: 'close-circle-outline',
  arrival: 'walk-outline',
  made_it: 'sparkles-outline',
  place_removed: 'trash-outline',
  moderation: 'shield-checkmark-outline',
};

function Notifications({ inbox }: { inbox: InboxNotification[] }): ReactElement {
  const now = useNow();
  const isFocused = useIsFocused();
  const unread = inbox.flatMap(({ id, read }) => (read ? [] : id));
  // They stay marked as new for this visit, though seeing them has made them read.
  const [newAtOpening] = useState(unread);
  useEffect(() => {
    if (isFocused && unread.length > 0) markRead(unread);
  }, [isFocused, unread]);

  if (inbox.length === 0) {
    return (
      <EmptyView
        icon="notifications-outline"
        title="Nothing yet"
        message="Watch a place or make a plan, and its news will be here."
      />
    );
  }
  return (
    <View>
      {inbox.map((notification) => {
        const { id, kind, title, body, createdAt } = notification;
        const destination = destinationOf(notification);
        const age = describeAge(Date.parse(createdAt), now);
        return (
          <ListRow
            key={id}
            icon={ICONS[kind]}
            title={title}
            detail={`${body}\n${newAtOpening.includes(id) ? 'New · ' : ''}${age}`}
            onPress={destination ? () => router.navigate(destination) : undefined}
          />
        );
      })}
    </View>
  );
}

export function InboxScreen(): ReactElement {
  const query = useInbox();
  const { notificationsOn } = useUser();
  return (
    <DetailPage title="Inbox" backTo="/friends" onRefresh={query.refetch}>
      {!notificationsOn && (
        <Note icon="notifications-off-outline">
          Notifications are off: watches are silent, and other news only comes here.
        </Note>
      )}
      <QueryView query={query}>{(inbox) => <Notifications inbox={inbox} />}</QueryView>
    </DetailPage>
  );
}
