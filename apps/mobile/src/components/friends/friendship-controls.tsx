import type { Person } from '@crowd/core';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { PillButton } from '@/components/ui/pill-button';
import { RoundButton } from '@/components/ui/round-button';
import { useFriendshipStep, type Standing } from '@/queries/friends';

interface Props {
  person: Person;
  standing: Standing;
}

/** The next step with a person, for the end of their row. */
export function FriendshipControls({ person, standing }: Props): ReactElement {
  const { mutate, isPending } = useFriendshipStep(person);
  if (standing === 'stranger') {
    return (
      <PillButton
        compact
        kind="secondary"
        label="Add"
        aria-label={`Add ${person.displayName}`}
        busy={isPending}
        onPress={() => mutate('request')}
      />
    );
  }
  if (standing === 'incoming') {
    return (
      <>
        <RoundButton
          flat
          icon="close"
          label={`Decline ${person.displayName}`}
          disabled={isPending}
          onPress={() => mutate('remove')}
        />
        <RoundButton
          selected
          icon="checkmark"
          label={`Accept ${person.displayName}`}
          disabled={isPending}
          onPress={() => mutate('accept')}
        />
      </>
    );
  }
  return (
    <AppText size="label" tone="muted">
      {standing === 'friends' ? 'Friend' : 'Requested'}
    </AppText>
  );
}
