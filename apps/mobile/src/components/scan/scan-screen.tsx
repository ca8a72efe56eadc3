import type { PlacePage } from '@crowd/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DetailPage } from '@/components/ui/detail-page';
import { QueryView } from '@/components/ui/query-view';
import { usePlacePage } from '@/queries/place';
import { ResultSheet } from './result-sheet';
import { ScanStage } from './scan-stage';
import { SendControls } from './send-controls';
import { useScanFlow } from './use-scan-flow';
import { useSending } from './use-sending';

function PlaceScan({ page }: { page: PlacePage }): ReactElement {
  const { id, name } = page.place;
  const [flow, dispatch] = useScanFlow();
  useSending(id, { flow, dispatch });
  const placePath = `/place/${id}` as const;

  return (
    <ScanStage flow={flow} dispatch={dispatch} title={name} backTo={placePath} sends>
      {flow.phase === 'done' ? (
        <ResultSheet result={flow.result} onClose={() => router.dismissTo(placePath)} />
      ) : (
        <SendControls flow={flow} dispatch={dispatch} page={page} />
      )}
    </ScanStage>
  );
}

export function ScanScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlacePage(id);
  if (query.data) return <PlaceScan key={id} page={query.data} />;
  return (
    <DetailPage>
      <QueryView query={query}>{() => null}</QueryView>
    </DetailPage>
  );
}
