import { emailSchema } from '@crowd/core';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { isRefusal } from '@/api/errors';
import { ListRow } from '@/components/ui/list-row';
import { PillButton } from '@/components/ui/pill-button';
import { TextField } from '@/components/ui/text-field';
import { showFailure } from '@/components/ui/toast';
import { problemWith } from '@/lib/field-problem';
import { useRequestCode } from '@/queries/sign-in';
import { useSession } from '@/stores/session';
import { StepPage } from './step-page';
import { useAnswersAtMount } from './use-answers-at-mount';

export function EmailStep(): ReactElement {
  const [expiredEmail] = useState(useSession((session) => session.expiredEmail));
  const answers = useAnswersAtMount();
  const [typed, setTyped] = useState(expiredEmail ?? answers.email ?? '');
  const [error, setError] = useState<string>();
  const sending = useRequestCode();
  useEffect(() => useSession.setState({ expiredEmail: null }), []);

  function submit(): void {
    const problem = problemWith(emailSchema, typed);
    setError(problem);
    if (problem || sending.isPending) return;
    sending.mutate(emailSchema.parse(typed), {
      onSuccess: () => router.push('/sign-in/code'),
      onError: (failure) =>
        isRefusal(failure, 'rate_limited', 'invalid_input')
          ? setError(failure.message)
          : showFailure(failure, submit),
    });
  }

  return (
    <StepPage
      step="email"
      title={expiredEmail ? 'Sign in\nagain' : 'What’s your\ne-mail?'}
      lead={`${expiredEmail ? 'Your session has ended.' : 'There’s no password.'} We’ll send you a code.`}
      backTo="/welcome"
      footer={<PillButton label="Send code" busy={sending.isPending} onPress={submit} />}
    >
      <TextField
        label="E-mail"
        placeholder="name@example.com"
        error={error}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
      />
      <ListRow
        icon="document-text-outline"
        title="What is stored, and why"
        onPress={() => router.push('/privacy')}
      />
    </StepPage>
  );
}
