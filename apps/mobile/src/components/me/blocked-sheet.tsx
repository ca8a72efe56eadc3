import type { ReactElement } from 'react';
import { PersonRow } from '@/components/friends/person-row';
import { EmptyView } from '@/components/ui/empty-view';
import { PillButton } from '@/components/ui/pill-button';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { useBlocked, useSetBlocked } from '@/queries/blocks';

export function BlockedSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { mutate, isPending } = useSetBlocked();
  return (
    <Sheet open title="Blocked people" onClose={onClose}>
      <QueryView query={useBlocked()}>
        {(people) =>
          people.length === 0 ? (
            <EmptyView
              icon="ban-outline"
              title="Nobody is blocked"
              message="To block someone, tap them in Friends or on the leaderboard."
            />
          ) : (
            people.map((person) => (
              <PersonRow key={person.id} person={person}>
                <PillButton
                  compact
                  kind="secondary"
                  label="Unblock"
                  aria-label={`Unblock @${person.handle}`}
                  disabled={isPending}
                  onPress={() => mutate({ person, blocked: false })}
                />
              </PersonRow>
            ))
          )
        }
      </QueryView>
    </Sheet>
  );
}
