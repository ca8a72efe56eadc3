import { ADULT_AGE } from '@crowd/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DetailPage } from '@/components/ui/detail-page';
import { EmptyView } from '@/components/ui/empty-view';
import { PillButton } from '@/components/ui/pill-button';
import { layout } from '@/constants/theme';

export function RefusedStep(): ReactElement {
  return (
    <DetailPage
      backTo={false}
      footer={
        <PillButton
          kind="secondary"
          label="I mistyped my birth date"
          onPress={() => router.dismissTo('/welcome')}
        />
      }
    >
      <View style={[layout.fill, layout.centred]}>
        <EmptyView
          icon="hand-left-outline"
          title={`You need to be ${ADULT_AGE} or over`}
          message="Live Venue Crowd is for adults. No account was made, and your birth date wasn’t kept."
        />
      </View>
    </DetailPage>
  );
}
