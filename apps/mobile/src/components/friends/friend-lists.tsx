import { isFree, type Person } from '@crowd/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Note } from '@/components/ui/note';
import { RoundButton } from '@/components/ui/round-button';
import { TitledBlock } from '@/components/ui/titled-block';
import type { Circle } from '@/queries/friends';
import { useNow } from '@/stores/clock';
import { FriendshipControls } from './friendship-controls';
import { PersonRow } from './person-row';

interface Props {
  circle: Circle;
  onOpen: (person: Person) => void;
}

export function FreeFriends(
  props: Props & { chosen: string[]; onToggle: (userId: string) => void },
): ReactElement | null {
  const now = useNow();
  const free = props.circle.friends.filter((friend) => isFree(friend, now));
  if (free.length === 0) return null;
  return (
    <TitledBlock title="Who’s free">
      <Note icon="flash-outline">Tap a friend, then Plan.</Note>
      <View>
        {free.map((friend) => (
          <PersonRow
            key={friend.id}
            person={friend}
            checked={props.chosen.includes(friend.id)}
            onPress={() => props.onToggle(friend.id)}
          >
            <RoundButton
              flat
              icon="ellipsis-horizontal"
              label={`More about ${friend.displayName}`}
              onPress={() => props.onOpen(friend)}
            />
          </PersonRow>
        ))}
      </View>
    </TitledBlock>
  );
}

export function FriendRequests({ circle, onOpen }: Props): ReactElement | null {
  if (circle.incoming.length + circle.outgoing.length === 0) return null;
  return (
    <TitledBlock title="Requests">
      <View>
        {(['incoming', 'outgoing'] as const).flatMap((standing) =>
          circle[standing].map((person) => (
            <PersonRow key={person.id} person={person} onPress={() => onOpen(person)}>
              <FriendshipControls person={person} standing={standing} />
            </PersonRow>
          )),
        )}
      </View>
    </TitledBlock>
  );
}

export function OtherFriends({ circle, onOpen }: Props): ReactElement | null {
  const now = useNow();
  const others = circle.friends.filter((friend) => !isFree(friend, now));
  if (others.length === 0) return null;
  return (
    <TitledBlock title={others.length < circle.friends.length ? 'Other friends' : 'Friends'}>
      <View>
        {others.map((friend) => (
          <PersonRow key={friend.id} person={friend} onPress={() => onOpen(friend)} />
        ))}
      </View>
    </TitledBlock>
  );
}
