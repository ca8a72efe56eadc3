import { displayNameSchema, handleSchema } from '@crowd/core';
import { useState, type ReactElement } from 'react';
import { isRefusal } from '@/api/errors';
import { PillButton } from '@/components/ui/pill-button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { problemWith } from '@/lib/field-problem';
import { useUpdateMe } from '@/queries/account';
import { useUser } from '@/stores/session';

export function NameSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactElement {
  const user = useUser();
  // Kept while the sheet is closed, so a slip of the thumb loses nothing.
  const [typed, setTyped] = useState<{ displayName?: string; handle?: string }>({});
  const { mutate, isPending, error, variables } = useUpdateMe();
  const { displayName = user.displayName, handle = user.handle } = typed;
  const nameProblem = problemWith(displayNameSchema, displayName);
  const isTaken = isRefusal(error, 'handle_taken') && variables?.handle === handle;
  const handleProblem = isTaken ? error.message : problemWith(handleSchema, handle);

  function finish(): void {
    setTyped({});
    onClose();
  }

  return (
    <Sheet
      open={open}
      title="Name and handle"
      onClose={onClose}
      footer={
        <PillButton
          label="Save"
          busy={isPending}
          disabled={Boolean(nameProblem ?? handleProblem)}
          onPress={() => mutate({ displayName, handle }, { onSuccess: finish })}
        />
      }
    >
      <TextField
        label="Display name"
        autoCapitalize="words"
        error={nameProblem}
        value={displayName}
        onChangeText={(text) => setTyped({ ...typed, displayName: text })}
      />
      <TextField
        label="Handle"
        autoCapitalize="none"
        autoCorrect={false}
        error={handleProblem}
        value={handle}
        onChangeText={(text) => setTyped({ ...typed, handle: text })}
      />
    </Sheet>
  );
}
