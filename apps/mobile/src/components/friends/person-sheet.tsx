import type { Person } from '@crowd/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { PixelAvatar } from '@/components/avatar/pixel-avatar';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { PillButton } from '@/components/ui/pill-button';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { layout } from '@/constants/theme';
import { useSetBlocked } from '@/queries/blocks';
import { standingOf, useFriends, useFriendshipStep } from '@/queries/friends';
import { ReportForm } from './report-form';

interface Props {
  /** Null closes the sheet. */
  person: Person | null;
  onClose: () => void;
  /** More rows, above the usual ones. */
  children?: ReactNode;
}

type Step = 'menu' | 'unfriend' | 'block' | 'report';

const VERBS = { unfriend: 'Unfriend', block: 'Block', report: 'Report' };

function Menu({ person, onStep }: { person: Person; onStep: (step: Step) => void }): ReactElement {
  const circle = useFriends().data;
  const standing = circle && standingOf(circle, person.id);
  const { mutate, isPending } = useFriendshipStep(person);
  const rowFor = (step: Parameters<typeof mutate>[0]) => ({
    disabled: isPending,
    trailing: false,
    onPress: () => mutate(step),
  });
  return (
    <>
      {standing === 'stranger' && (
        <ListRow icon="person-add-outline" title="Add friend" {...rowFor('request')} />
      )}
      {standing === 'outgoing' && (
        <ListRow icon="close" title="Take back request" detail="Requested" {...rowFor('remove')} />
      )}
      {standing === 'incoming' && (
        <>
          <ListRow icon="checkmark" title="Accept request" {...rowFor('accept')} />
          <ListRow icon="close" title="Decline request" {...rowFor('remove')} />
        </>
      )}
      {standing === 'friends' && (
        <ListRow icon="person-remove-outline" title="Unfriend" onPress={() => onStep('unfriend')} />
      )}
      <ListRow icon="ban-outline" title="Block" onPress={() => onStep('block')} />
      <ListRow icon="flag-outline" title="Report" onPress={() => onStep('report')} />
    </>
  );
}

function OpenSheet({ person, onClose, children }: Props & { person: Person }): ReactElement {
  const [step, setStep] = useState<Step>('menu');
  const unfriend = useFriendshipStep(person, onClose);
  const block = useSetBlocked(() => {
    onClose();
    showToast(`@${person.handle} is blocked. You can unblock them on the Me tab.`);
  });

  return (
    <Sheet
      open
      title={step === 'menu' ? person.displayName : `${VERBS[step]} ${person.displayName}?`}
      onClose={onClose}
    >
      <View style={layout.row}>
        <PixelAvatar avatar={person.avatar} size={64} />
        <AppText tone="muted" style={layout.shrink}>{`@${person.handle}`}</AppText>
      </View>
      {step === 'menu' && (
        <View>
          {children}
          <Menu person={person} onStep={setStep} />
        </View>
      )}
      {step === 'unfriend' && (
        <>
          <AppText>You will stop seeing when each other is free or has arrived.</AppText>
          <PillButton
            kind="danger"
            label="Unfriend"
            busy={unfriend.isPending}
            onPress={() => unfriend.mutate('remove')}
          />
        </>
      )}
      {step === 'block' && (
        <>
          <AppText>
            You will not see each other in search, plans or the leaderboard, and each of you leaves
            the other’s plans. They are not told.
          </AppText>
          <PillButton
            kind="danger"
            label="Block"
            busy={block.isPending}
            onPress={() => block.mutate({ person, blocked: true })}
          />
        </>
      )}
      {step === 'report' && <ReportForm person={person} onSent={onClose} />}
      {(step === 'unfriend' || step === 'block') && (
        <PillButton kind="plain" label="Cancel" onPress={() => setStep('menu')} />
      )}
    </Sheet>
  );
}

/** What can be done about another person: befriend, unfriend, block or report. */
export function PersonSheet({ person, ...rest }: Props): ReactElement | null {
  return person && <OpenSheet key={person.id} person={person} {...rest} />;
}
