import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export function openPlace({ id }: { id: string }): void {
  Keyboard.dismiss();
  router.push(`/place/${id}`);
}
