import type { Person } from '@crowd/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Note } from '@/components/ui/note';
import { QueryView } from '@/components/ui/query-view';
import { standingOf, usePeopleSearch, type Circle } from '@/queries/friends';
import { FriendshipControls } from './friendship-controls';
import { PersonRow } from './person-row';

interface Props {
  typed: string;
  circle: Circle;
  onOpen: (person: Person) => void;
}

export function PeopleSearch({ typed, circle, onOpen }: Props): ReactElement {
  return (
    <QueryView query={usePeopleSearch(typed)}>
      {(people) =>
        people.length === 0 ? (
          <Note icon="search">
            No handle starts like that. Ask them for the one on their Me tab.
          </Note>
        ) : (
          <View>
            {people.map((person) => (
              <PersonRow key={person.id} person={person} onPress={() => onOpen(person)}>
                <FriendshipControls person={person} standing={standingOf(circle, person.id)} />
              </PersonRow>
            ))}
          </View>
        )
      }
    </QueryView>
  );
}
