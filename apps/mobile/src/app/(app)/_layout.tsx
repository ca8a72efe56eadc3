import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SessionEffects } from '@/components/shell/session-effects';
import { STACK_OPTIONS } from '@/constants/navigation';

export default function SignedInLayout(): ReactElement {
  return (
    <>
      <SessionEffects />
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </>
  );
}
