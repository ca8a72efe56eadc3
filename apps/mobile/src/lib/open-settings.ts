import * as Linking from 'expo-linking';

export function openSettings(): void {
  void Linking.openSettings();
}
