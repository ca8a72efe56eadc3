import { CITIES, formatIst, type BoardPeriod, type BoardRow, type Person } from '@crowd/core';
import { router, useFocusEffect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonSheet } from '@/components/friends/person-sheet';
import { EmptyView } from '@/components/ui/empty-view';
import { Note } from '@/components/ui/note';
import { FrostedPanel } from '@/components/ui/panel';
import { QueryView } from '@/components/ui/query-view';
import { Segmented } from '@/components/ui/segmented';
import { TabPage } from '@/components/ui/tab-page';
import { cacheKeys } from '@/constants/cache-keys';
import { colour, space } from '@/constants/theme';
import { refetch } from '@/queries/action';
import { useBoard, type Board } from '@/queries/rewards';
import { useUser } from '@/stores/session';
import { StandingRow } from './standing-row';

const PERIODS = [
  { value: 'week', label: 'This week' },
  { value: 'all', label: 'All time' },
] as const;

function refetchBoards(): void {
  void refetch(cacheKeys.boards);
}

function PinnedRow({ me }: { me: BoardRow }): ReactElement {
  const { hiddenFromBoard } = useUser();
  const whyUnranked = hiddenFromBoard ? 'Hidden from the board' : 'Scan to get a rank';
  return (
    <FrostedPanel role="group" aria-label="Your row" style={styles.pinned}>
      <StandingRow row={me} title="You" detail={me.rank ? undefined : whyUnranked} />
    </FrostedPanel>
  );
}

function Rows({ board, onOpen }: { board: Board; onOpen: (row: Person) => void }): ReactElement {
  const countedUpTo = formatIst(Date.parse(board.countedUpTo), 'HH:mm');
  return (
    <View>
      <Note icon="time-outline">
        {`Your XP is live. Everyone else’s is as of ${countedUpTo}, so nobody can tell where you are.`}
      </Note>
      {board.rows.length === 0 && (
        <EmptyView
          title="Nobody here yet"
          message="Count a room to take first place."
          action={{ label: 'Find a place', onPress: () => router.navigate('/') }}
        />
      )}
      <View style={styles.rows}>
        {board.rows.map((row) =>
          row.id === board.me?.id ? (
            <StandingRow key={row.id} row={row} detail="You" />
          ) : (
            <StandingRow key={row.id} row={row} onPress={() => onOpen(row)} />
          ),
        )}
      </View>
    </View>
  );
}

export function LeaderboardScreen(): ReactElement {
  const { city } = useUser();
  const [period, setPeriod] = useState<BoardPeriod>('week');
  const [opened, setOpened] = useState<Person | null>(null);
  const query = useBoard(city, period);
  const me = query.data?.me;
  useFocusEffect(refetchBoards);

  return (
    <TabPage
      title={`${CITIES[city].name}\nleaderboard`}
      onRefresh={query.refetch}
      footer={me && <PinnedRow me={me} />}
    >
      <Segmented label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      <QueryView query={query}>{(board) => <Rows board={board} onOpen={setOpened} />}</QueryView>
      <PersonSheet person={opened} onClose={() => setOpened(null)} />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: space.sm },
  pinned: { paddingHorizontal: space.md, backgroundColor: colour.raised },
});
