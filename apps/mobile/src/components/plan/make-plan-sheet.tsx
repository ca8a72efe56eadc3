import { QUICK_PLAN_LEAD, type PlaceSummary } from '@crowd/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { FriendPicker } from '@/components/friends/friend-picker';
import { PillButton } from '@/components/ui/pill-button';
import { Sheet } from '@/components/ui/sheet';
import { TitledBlock } from '@/components/ui/titled-block';
import { useMakePlan } from '@/queries/plan-actions';
import { serverNow } from '@/stores/clock';
import { useUser } from '@/stores/session';
import { quarterAfter, TimePicker } from './time-picker';

export function MakePlanSheet(props: { place: PlaceSummary; onClose: () => void }): ReactElement {
  const { place, onClose } = props;
  const me = useUser();
  const [key] = useState(() => randomUUID());
  const [startAt, setStartAt] = useState(() => quarterAfter(serverNow() + QUICK_PLAN_LEAD));
  const [inviteeIds, setInviteeIds] = useState<string[]>([]);
  const make = useMakePlan(onClose);
  const draft = { key, placeIds: [place.id], startAt: new Date(startAt).toISOString(), inviteeIds };
  return (
    <Sheet
      open
      title={`Plan at ${place.name}`}
      onClose={onClose}
      footer={
        <PillButton label="Make plan" busy={make.isPending} onPress={() => make.mutate(draft)} />
      }
    >
      <TimePicker value={startAt} onChange={setStartAt} />
      <TitledBlock title="Invite">
        <FriendPicker chosen={inviteeIds} onChange={setInviteeIds} taken={[me.id]} />
      </TitledBlock>
    </Sheet>
  );
}
