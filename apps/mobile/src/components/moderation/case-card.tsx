import { describeAge } from '@crowd/core';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Note } from '@/components/ui/note';
import { Panel } from '@/components/ui/panel';
import type { Verdict } from '@/queries/moderation';
import { useNow } from '@/stores/clock';
import { VerdictButtons } from './verdict-buttons';

interface Props {
  kind: string;
  subject: string;
  createdAt: string;
  note?: string | null;
  verdicts: Verdict[];
  children: ReactNode;
}

export function CaseCard(props: Props): ReactElement {
  const { kind, subject, note } = props;
  const age = describeAge(Date.parse(props.createdAt), useNow());
  return (
    <Panel role="group" aria-label={`${kind}: ${subject}`}>
      <AppText size="label" tone="muted">{`${kind} · ${age}`}</AppText>
      <AppText size="lead">{subject}</AppText>
      {props.children}
      {note ? <Note icon="chatbubble-outline">{note}</Note> : null}
      <VerdictButtons subject={subject} verdicts={props.verdicts} />
    </Panel>
  );
}
