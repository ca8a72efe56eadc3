import { isFree, MAX_PLAN_PEOPLE } from '@crowd/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Note } from '@/components/ui/note';
import { QueryView } from '@/components/ui/query-view';
import { toggled } from '@/lib/toggled';
import { useFriends } from '@/queries/friends';
import { useNow } from '@/stores/clock';
import { PersonRow } from './person-row';

interface Props {
  chosen: string[];
  onChange: (userIds: string[]) => void;
  /** Everyone who is in the plan already. */
  taken: string[];
}

/** Friends to invite, the free ones first. */
export function FriendPicker({ chosen, onChange, taken }: Props): ReactElement {
  const query = useFriends();
  const now = useNow();
  const isFull = taken.length + chosen.length >= MAX_PLAN_PEOPLE;
  return (
    <QueryView query={query}>
      {({ friends }) => {
        const choices = friends
          .filter(({ id }) => !taken.includes(id))
          .sort((a, b) => Number(isFree(b, now)) - Number(isFree(a, now)));
        if (choices.length === 0) {
          return (
            <Note icon="people-outline">
              Nobody to invite. Add friends by handle on the Friends tab.
            </Note>
          );
        }
        return (
          <View>
            {choices.map((friend) => (
              <PersonRow
                key={friend.id}
                person={friend}
                detail={`@${friend.handle}${isFree(friend, now) ? ' · Free tonight' : ''}`}
                checked={chosen.includes(friend.id)}
                disabled={isFull && !chosen.includes(friend.id)}
                onPress={() => onChange(toggled(chosen, friend.id))}
              />
            ))}
            {isFull && <Note icon="people">{`A plan holds ${MAX_PLAN_PEOPLE} people.`}</Note>}
          </View>
        );
      }}
    </QueryView>
  );
}
