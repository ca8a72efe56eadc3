import { isFree, tidyHandle, type Person } from '@crowd/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InboxButton } from '@/components/inbox/inbox-button';
import { YourPlans } from '@/components/plan/your-plans';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { SwitchRow } from '@/components/ui/switch-row';
import { TabPage } from '@/components/ui/tab-page';
import { TextField } from '@/components/ui/text-field';
import { space } from '@/constants/theme';
import { toggled } from '@/lib/toggled';
import { useUpdateMe } from '@/queries/account';
import { refetch } from '@/queries/action';
import { FOLLOWS_FRIENDSHIPS, useFriends } from '@/queries/friends';
import { useNow } from '@/stores/clock';
import { useUser } from '@/stores/session';
import { FreeFriends, FriendRequests, OtherFriends } from './friend-lists';
import { PeopleSearch } from './people-search';
import { PersonSheet } from './person-sheet';
import { QuickPlanButton } from './quick-plan-button';

const NO_CHOICE = { userIds: [] as string[], key: '' };
const LONGEST_SEARCH = 40;

function FreeTonightSwitch(): ReactElement {
  const user = useUser();
  const now = useNow();
  const { mutate, isPending, variables } = useUpdateMe();
  return (
    <SwitchRow
      icon="moon-outline"
      title="Free tonight"
      detail="Friends see it until 06:00"
      value={isPending ? Boolean(variables.freeTonight) : isFree(user, now)}
      disabled={isPending}
      onChange={(freeTonight) => mutate({ freeTonight })}
    />
  );
}

export function FriendsScreen(): ReactElement {
  const query = useFriends();
  const { handle } = useUser();
  const now = useNow();
  const [typed, setTyped] = useState('');
  const [opened, setOpened] = useState<Person | null>(null);
  const [choice, setChoice] = useState(NO_CHOICE);
  const isSearching = tidyHandle(typed) !== '';
  const chosen = choice.userIds.filter((id) =>
    query.data?.friends.some((friend) => friend.id === id && isFree(friend, now)),
  );

  return (
    <TabPage
      title={'Friends\nand plans'}
      actions={<InboxButton />}
      onRefresh={() => refetch(...FOLLOWS_FRIENDSHIPS)}
      footer={
        chosen.length > 0 &&
        !isSearching && (
          <QuickPlanButton
            inviteeIds={chosen}
            choiceKey={choice.key}
            onMade={() => setChoice(NO_CHOICE)}
          />
        )
      }
    >
      <View style={styles.top}>
        <FreeTonightSwitch />
        <TextField
          label="Search by handle"
          placeholder="@handle"
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          maxLength={LONGEST_SEARCH}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <QueryView query={query}>
        {(circle) =>
          isSearching ? (
            <PeopleSearch typed={typed} circle={circle} onOpen={setOpened} />
          ) : (
            <>
              <FreeFriends
                circle={circle}
                chosen={chosen}
                onToggle={(id) => setChoice({ userIds: toggled(chosen, id), key: randomUUID() })}
                onOpen={setOpened}
              />
              <FriendRequests circle={circle} onOpen={setOpened} />
              {circle.friends.length === 0 && (
                <EmptyView
                  title="Add friends by handle"
                  message={`Search above, or tell them yours: @${handle}`}
                />
              )}
              <YourPlans />
              <OtherFriends circle={circle} onOpen={setOpened} />
            </>
          )
        }
      </QueryView>
      <PersonSheet person={opened} onClose={() => setOpened(null)} />
    </TabPage>
  );
}

const styles = StyleSheet.create({ top: { gap: space.sm } });
