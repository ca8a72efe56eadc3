import { QUEUE_PAGE, type ReportToReview } from '@crowd/core';
import { useState, type ReactElement } from 'react';
import { PixelAvatar } from '@/components/avatar/pixel-avatar';
import { DetailPage } from '@/components/ui/detail-page';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { Segmented } from '@/components/ui/segmented';
import { useQueues, type Queues } from '@/queries/moderation';
import { reportVerdicts } from '@/queries/verdicts';
import { CaseCard } from './case-card';
import { FixCase } from './fix-case';
import { ScanCase } from './scan-case';

const QUEUE_NAMES = [
  ['fixes', 'Fixes'],
  ['scans', 'Scans'],
  ['reports', 'People'],
] as const;

function ReportCase({ report }: { report: ReportToReview }): ReactElement {
  const { id, kind, person, note, createdAt } = report;
  return (
    <CaseCard
      kind={`Reported ${kind}`}
      subject={`${person.displayName} (@${person.handle})`}
      createdAt={createdAt}
      note={note}
      verdicts={reportVerdicts(id)}
    >
      <PixelAvatar avatar={person.avatar} size={96} />
    </CaseCard>
  );
}

function casesIn({ fixes, scans, reports }: Queues, queue: keyof Queues): ReactElement[] {
  if (queue === 'fixes') return fixes.map((fix) => <FixCase key={fix.id} fix={fix} />);
  if (queue === 'scans') return scans.map((scan) => <ScanCase key={scan.id} scan={scan} />);
  return reports.map((report) => <ReportCase key={report.id} report={report} />);
}

export function ModerationScreen(): ReactElement {
  const [queue, setQueue] = useState<keyof Queues>('fixes');
  const query = useQueues();
  const options = QUEUE_NAMES.map(([value, name]) => {
    const waiting = query.data?.[value].length;
    const more = waiting === QUEUE_PAGE ? '+' : '';
    return { value, label: waiting ? `${name} ${waiting}${more}` : name };
  });

  return (
    <DetailPage title="Moderation" backTo="/me" onRefresh={query.refetch}>
      <Segmented label="Queue" options={options} value={queue} onChange={setQueue} />
      <QueryView query={query}>
        {(queues) =>
          queues[queue].length > 0 ? (
            casesIn(queues, queue)
          ) : (
            <EmptyView
              icon="checkmark-done"
              title="Nothing is waiting"
              action={{ label: 'Check again', onPress: query.refetch }}
            />
          )
        }
      </QueryView>
    </DetailPage>
  );
}
