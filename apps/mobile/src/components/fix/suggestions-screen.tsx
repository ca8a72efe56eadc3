import { describeAge, type Fix } from '@crowd/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { DetailPage } from '@/components/ui/detail-page';
import { EmptyView } from '@/components/ui/empty-view';
import type { IconName } from '@/components/ui/icon';
import { Note } from '@/components/ui/note';
import { Panel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { QueryView } from '@/components/ui/query-view';
import { describeProposal, FIX_WORDS } from '@/lib/fix-words';
import { useOwnFixes } from '@/queries/fixes';
import { useNow } from '@/stores/clock';

const STATUS_LOOKS: Record<Fix['status'], { word: string; icon: IconName }> = {
  pending: { word: 'Waiting for review', icon: 'time-outline' },
  approved: { word: 'Approved', icon: 'checkmark-circle' },
  rejected: { word: 'Rejected', icon: 'close-circle' },
};

function SuggestionCard({ fix }: { fix: Fix & { placeName: string } }): ReactElement {
  const { word, icon } = STATUS_LOOKS[fix.status];
  const age = describeAge(Date.parse(fix.createdAt), useNow());
  return (
    <Panel>
      <AppText size="label" tone="muted">{`${FIX_WORDS[fix.type]} · ${age}`}</AppText>
      <AppText size="lead">{fix.placeName}</AppText>
      <AppText>{`You suggested: ${describeProposal(fix)}`}</AppText>
      <Note icon={icon}>{fix.reason ? `${word}: ${fix.reason}` : word}</Note>
    </Panel>
  );
}

export function SuggestionsScreen(): ReactElement {
  const query = useOwnFixes();
  return (
    <DetailPage
      title="Your suggestions"
      backTo="/me"
      onRefresh={query.refetch}
      footer={<PillButton icon="add" label="Add a place" onPress={() => router.push('/fix/new')} />}
    >
      <QueryView query={query}>
        {({ fixes }) =>
          fixes.length === 0 ? (
            <EmptyView
              icon="create-outline"
              title="No suggestions yet"
              message="If a place’s name, area or pin is wrong, tap Suggest fix on its page."
            />
          ) : (
            fixes.map((fix) => <SuggestionCard key={fix.id} fix={fix} />)
          )
        }
      </QueryView>
    </DetailPage>
  );
}
