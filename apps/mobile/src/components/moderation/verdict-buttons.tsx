import { reasonSchema } from '@crowd/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { PillButton } from '@/components/ui/pill-button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { layout } from '@/constants/theme';
import { problemWith } from '@/lib/field-problem';
import { useVerdict, type Verdict } from '@/queries/moderation';

interface Props {
  /** Names the case in the sheet. */
  subject: string;
  verdicts: Verdict[];
}

/** A button for each verdict, which asks for the reason before anything is sent. */
export function VerdictButtons({ subject, verdicts }: Props): ReactElement {
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const [reason, setReason] = useState('');
  const [error, setError] = useState<string>();
  const close = (): void => setVerdict(null);
  const deciding = useVerdict(({ outcome }) => {
    close();
    showToast(outcome);
  });

  function confirm(): void {
    const problem = problemWith(reasonSchema, reason);
    setError(problem);
    if (verdict && !problem && !deciding.isPending) deciding.mutate({ verdict, reason });
  }

  return (
    <View style={layout.wrap}>
      {verdicts.map((choice) => (
        <PillButton
          key={choice.label}
          compact
          kind={choice.destructive ? 'danger' : 'secondary'}
          label={choice.label}
          disabled={deciding.isPending}
          style={styles.button}
          onPress={() => setVerdict(choice)}
        />
      ))}
      {verdict && (
        <Sheet
          open
          title={verdict.label}
          onClose={close}
          footer={
            <PillButton
              kind={verdict.destructive ? 'danger' : 'primary'}
              label={verdict.label}
              busy={deciding.isPending}
              onPress={confirm}
            />
          }
        >
          <AppText size="strong">{subject}</AppText>
          <TextField
            autoFocus
            label="Reason"
            hint={verdict.effect}
            error={error}
            value={reason}
            onChangeText={(typed) => {
              setReason(typed);
              setError(undefined);
            }}
            onSubmitEditing={confirm}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
