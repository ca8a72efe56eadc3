import { isInPlan, memberOf, type Plan, type PlanMember } from '@crowd/core';
import { useState, type ReactElement } from 'react';
import { FriendPicker } from '@/components/friends/friend-picker';
import { PersonSheet } from '@/components/friends/person-sheet';
import { ListRow } from '@/components/ui/list-row';
import { PillButton } from '@/components/ui/pill-button';
import { Sheet } from '@/components/ui/sheet';
import { TitledBlock } from '@/components/ui/titled-block';
import { useInvite, usePromote, useRemoveMember } from '@/queries/plan-actions';
import { CrewList } from './crew-list';

interface SheetProps {
  plan: Plan;
  onClose: () => void;
}

function InviteSheet({ plan, onClose }: SheetProps): ReactElement {
  const [chosen, setChosen] = useState<string[]>([]);
  const invite = useInvite(plan, onClose);
  const taken = plan.members.filter(isInPlan).map(({ userId }) => userId);
  return (
    <Sheet
      open
      title="Invite friends"
      onClose={onClose}
      footer={
        <PillButton
          label="Send invitations"
          disabled={chosen.length === 0}
          busy={invite.isPending}
          onPress={() => invite.mutate(chosen)}
        />
      }
    >
      <FriendPicker chosen={chosen} onChange={setChosen} taken={taken} />
    </Sheet>
  );
}

function MemberControls(props: SheetProps & { member: PlanMember }): ReactElement {
  const { plan, member, onClose } = props;
  const promote = usePromote(plan, onClose);
  const remove = useRemoveMember(plan, onClose);
  const row = { trailing: false, disabled: promote.isPending || remove.isPending };
  return (
    <>
      {!plan.coOwnerIds.includes(member.userId) && (
        <ListRow
          {...row}
          icon="key-outline"
          title="Make co-owner"
          detail="They can change the time, venues and crew"
          onPress={() => promote.mutate(member.userId)}
        />
      )}
      <ListRow
        {...row}
        icon="exit-outline"
        title="Remove from plan"
        onPress={() => remove.mutate(member.userId)}
      />
    </>
  );
}

export function PlanCrew({ plan, canEdit }: { plan: Plan; canEdit: boolean }): ReactElement {
  const [isInviting, setInviting] = useState(false);
  const [openedId, setOpenedId] = useState('');
  const member = memberOf(plan, openedId);
  const close = (): void => setOpenedId('');
  return (
    <TitledBlock
      title="Crew"
      trailing={
        canEdit && (
          <PillButton compact kind="secondary" label="Invite" onPress={() => setInviting(true)} />
        )
      }
    >
      <CrewList plan={plan} onOpen={setOpenedId} />
      {isInviting && <InviteSheet plan={plan} onClose={() => setInviting(false)} />}
      <PersonSheet person={member?.person ?? null} onClose={close}>
        {canEdit && member && isInPlan(member) && member.userId !== plan.ownerId && (
          <MemberControls plan={plan} member={member} onClose={close} />
        )}
      </PersonSheet>
    </TitledBlock>
  );
}
