import { reportNoteSchema, type Person, type ReportKind } from '@crowd/core';
import { useState, type ReactElement } from 'react';
import { PillButton } from '@/components/ui/pill-button';
import { Segmented } from '@/components/ui/segmented';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { problemWith } from '@/lib/field-problem';
import { useReportPerson } from '@/queries/friends';

const KINDS = [
  { value: 'person', label: 'The person' },
  { value: 'avatar', label: 'Their avatar' },
] as const;

export function ReportForm(props: { person: Person; onSent: () => void }): ReactElement {
  const [kind, setKind] = useState<ReportKind>('person');
  const [note, setNote] = useState('');
  const problem = problemWith(reportNoteSchema, note);
  const report = useReportPerson(() => {
    props.onSent();
    showToast('Report sent to the moderators');
  });
  return (
    <>
      <Segmented label="What to report" options={KINDS} value={kind} onChange={setKind} />
      <TextField
        multiline
        label="What is wrong? (optional)"
        hint="They are not told who reported them."
        error={problem}
        value={note}
        onChangeText={setNote}
      />
      <PillButton
        label="Send report"
        disabled={Boolean(problem)}
        busy={report.isPending}
        onPress={() => report.mutate({ userId: props.person.id, kind, note })}
      />
    </>
  );
}
