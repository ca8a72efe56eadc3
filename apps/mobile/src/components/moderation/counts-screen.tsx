import { describeMoment, type ReviewedCount } from '@crowd/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { DetailPage } from '@/components/ui/detail-page';
import { EmptyView } from '@/components/ui/empty-view';
import { ListRow } from '@/components/ui/list-row';
import { PillButton } from '@/components/ui/pill-button';
import { QueryView } from '@/components/ui/query-view';
import { usePlaceCounts } from '@/queries/moderation';
import { usePlacePage } from '@/queries/place';
import { voidVerdicts } from '@/queries/verdicts';
import { useNow } from '@/stores/clock';
import { VerdictButtons } from './verdict-buttons';

const STATUS_WORDS = { accepted: 'Counted', flagged: 'Flagged', void: 'Voided' };

function CountRow({ scan }: { scan: ReviewedCount }): ReactElement {
  const moment = describeMoment(Date.parse(scan.createdAt), useNow());
  const subject = `${scan.count} at ${moment}`;
  return (
    <ListRow
      title={subject}
      detail={STATUS_WORDS[scan.status]}
      trailing={
        scan.status !== 'void' && (
          <VerdictButtons subject={subject} verdicts={voidVerdicts(scan.id)} />
        )
      }
    />
  );
}

export function CountsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = usePlacePage(id).data?.place;
  const query = usePlaceCounts(id);
  return (
    <DetailPage title="Counts" backTo="/moderation" onRefresh={query.refetch}>
      {place && <AppText tone="muted">{`${place.name}, ${place.area}`}</AppText>}
      <QueryView query={query}>
        {(scans) => (
          <View>
            {scans.length === 0 && <EmptyView icon="people-outline" title="No counts yet" />}
            {scans.map((scan) => (
              <CountRow key={scan.id} scan={scan} />
            ))}
          </View>
        )}
      </QueryView>
      {query.hasNextPage && (
        <PillButton
          kind="secondary"
          label={query.isFetchNextPageError ? 'That didn’t load. Try again' : 'Show older'}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </DetailPage>
  );
}
