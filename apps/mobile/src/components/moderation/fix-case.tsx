import { distanceMetres, type FixToReview, type FixType, type PlaceSummary } from '@crowd/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Note } from '@/components/ui/note';
import { describeDistance } from '@/lib/distance';
import { describePin, describeProposal, FIX_WORDS } from '@/lib/fix-words';
import { fixVerdicts } from '@/queries/verdicts';
import { CaseCard } from './case-card';

function currentValue(type: FixType, place: PlaceSummary | null): string {
  if (!place) return 'Not listed';
  if (type === 'name' || type === 'area') return place[type];
  return type === 'position' ? describePin(place) : 'Listed';
}

function Value({ label, children }: { label: string; children: string }): ReactElement {
  return (
    <View>
      <AppText size="caption" tone="muted">
        {label}
      </AppText>
      <AppText selectable>{children}</AppText>
    </View>
  );
}

export function FixCase({ fix }: { fix: FixToReview }): ReactElement {
  const { type, place, proposed, nearby } = fix;
  const moved = place && describeDistance(distanceMetres(place, { ...place, ...proposed }));
  return (
    <CaseCard
      kind={FIX_WORDS[type]}
      subject={`${place?.name ?? proposed.name}, ${place?.area ?? proposed.area}`}
      createdAt={fix.createdAt}
      note={fix.note}
      verdicts={fixVerdicts(fix.id)}
    >
      <Value label="Current">{currentValue(type, place)}</Value>
      <Value label="Proposed">{describeProposal(fix)}</Value>
      {type === 'position' && <Note icon="locate-outline">{`The pin would move ${moved}.`}</Note>}
      {type === 'new_place' && <Value label="Pin">{describePin(proposed)}</Value>}
      {nearby.length > 0 && <Value label="Already listed there">{nearby.join(', ')}</Value>}
    </CaseCard>
  );
}
