import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { STACK_OPTIONS } from '@/constants/navigation';
import { useUser } from '@/stores/session';

export default function ModerationLayout(): ReactElement {
  if (useUser().role !== 'moderator') return <Redirect href="/me" />;
  return <Stack screenOptions={STACK_OPTIONS} />;
}
