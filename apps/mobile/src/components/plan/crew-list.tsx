import { isInPlan, type MemberStatus, type Plan, type PlanMember } from '@crowd/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PersonRow } from '@/components/friends/person-row';
import { Icon } from '@/components/ui/icon';
import { useUser } from '@/stores/session';

const STATUS_WORDS: Record<MemberStatus, string> = {
  invited: 'Invited',
  going: 'Going',
  arrived: 'Arrived',
  left: 'Not coming',
};

function describeMember(plan: Plan, { userId, status, arrivedPlaceId }: PlanMember): string {
  const venue = plan.places.length > 1 && plan.places.find(({ id }) => id === arrivedPlaceId);
  const state = venue ? `Arrived at ${venue.name}` : STATUS_WORDS[status];
  if (userId === plan.ownerId) return `Owner · ${state}`;
  return plan.coOwnerIds.includes(userId) ? `Co-owner · ${state}` : state;
}

interface Props {
  plan: Plan;
  /** With it, rows can be tapped, and those who are not coming are listed too. */
  onOpen?: (userId: string) => void;
}

export function CrewList({ plan, onOpen }: Props): ReactElement {
  const me = useUser();
  const members = onOpen ? plan.members : plan.members.filter(isInPlan);
  return (
    <View>
      {members.map((member) => {
        const { userId, person, status } = member;
        const isMe = userId === me.id;
        return (
          <PersonRow
            key={userId}
            person={person}
            title={isMe ? `${person.displayName} (you)` : person.displayName}
            detail={describeMember(plan, member)}
            trailing={status === 'arrived' ? <Icon name="checkmark-circle" size={26} /> : undefined}
            onPress={onOpen && !isMe ? () => onOpen(userId) : undefined}
          />
        );
      })}
    </View>
  );
}
