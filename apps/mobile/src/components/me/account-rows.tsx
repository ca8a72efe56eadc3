import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { PillButton } from '@/components/ui/pill-button';
import { TitledBlock } from '@/components/ui/titled-block';
import { showToast } from '@/components/ui/toast';
import { signOut, useDeleteAccount } from '@/queries/account';
import { useUser } from '@/stores/session';
import { NameSheet } from './name-sheet';

export function AccountRows(): ReactElement {
  const { email } = useUser();
  const [sheet, setSheet] = useState<'name' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  const deleting = useDeleteAccount(() => showToast('Your account is deleted.'));
  return (
    <TitledBlock title="Account">
      <View>
        <ListRow icon="person-outline" title="Name and handle" onPress={() => setSheet('name')} />
        <ListRow
          icon="document-text-outline"
          title="What is stored"
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          detail={email}
          trailing={false}
          onPress={signOut}
        />
      </View>
      <PillButton compact kind="danger" label="Delete account" onPress={() => setSheet('delete')} />
      <NameSheet open={sheet === 'name'} onClose={close} />
      <ConfirmDialog
        destructive
        open={sheet === 'delete'}
        title="Delete your account?"
        message="Your profile, XP, friends, plans and watches go at once, and this can’t be undone. Your data is erased within two days. Your head counts stay, with nothing that links them to you."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        busy={deleting.isPending}
        onConfirm={() => deleting.mutate()}
        onCancel={close}
      />
    </TitledBlock>
  );
}
