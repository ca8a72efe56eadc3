import { SCAN_RADIUS_METRES } from '@crowd/core';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { PillButton } from '@/components/ui/pill-button';
import { askForLocation } from '@/stores/position';
import { useSignUp } from '@/stores/sign-up';
import { NearbyPicture } from './nearby-picture';
import { StepPage } from './step-page';
import { useAnswersAtMount } from './use-answers-at-mount';
import { useRoomForPicture } from './use-room-for-picture';

export function LocationStep(): ReactElement {
  const isVerified = useSignUp((answers) => answers.token !== undefined);
  const hasRoom = useRoomForPicture();
  const [isAsking, setAsking] = useState(false);
  if (!useAnswersAtMount().city) return <Redirect href="/welcome" />;

  function next(): void {
    setAsking(false);
    router.navigate(isVerified ? '/onboarding/profile' : '/sign-in');
  }

  function ask(): void {
    setAsking(true);
    void askForLocation().finally(next);
  }

  return (
    <StepPage
      step="location"
      title={'See what’s\nnear you'}
      lead="Location is used only while the app is open."
      backTo="/onboarding/city"
      footer={
        <>
          <PillButton label="Allow location" icon="navigate" busy={isAsking} onPress={ask} />
          <PillButton compact kind="plain" label="Not now" onPress={next} />
        </>
      }
    >
      {hasRoom && <NearbyPicture />}
      <View>
        <ListRow icon="walk" title="Nearest first" detail="Places are sorted on your phone." />
        <ListRow
          icon="scan"
          title="Counts you can trust"
          detail={`Only people within ${SCAN_RADIUS_METRES} m of a place can count it.`}
        />
        <ListRow
          icon="eye-off"
          title="Never on a map"
          detail="Friends see you arrive only if you choose."
        />
      </View>
    </StepPage>
  );
}
