import { displayNameSchema, handleSchema } from '@crowd/core';
import { Redirect, router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { isRefusal } from '@/api/errors';
import { PillButton } from '@/components/ui/pill-button';
import { TextField } from '@/components/ui/text-field';
import { showFailure, showToast } from '@/components/ui/toast';
import { problemWith } from '@/lib/field-problem';
import { useCreateAccount } from '@/queries/sign-in';
import { forgetSignUp, useSignUp } from '@/stores/sign-up';
import { StepPage } from './step-page';
import { useAnswersAtMount } from './use-answers-at-mount';

type Problems = Partial<Record<'displayName' | 'handle', string>>;

export function ProfileStep(): ReactElement {
  const { token, birthDate, city } = useAnswersAtMount();
  const { displayName = '', handle = '' } = useSignUp();
  const [problems, setProblems] = useState<Problems>({});
  const handleInput = useRef<TextInput>(null);
  const creating = useCreateAccount();

  function explain(failure: Error): void {
    if (isRefusal(failure, 'handle_taken')) {
      setProblems({ handle: failure.message });
    } else if (isRefusal(failure, 'under_age')) {
      forgetSignUp();
      router.replace('/onboarding/refused');
    } else if (isRefusal(failure, 'unauthorized')) {
      showToast('That took a while, so you need a new code.');
      router.dismissTo('/sign-in');
    } else {
      showFailure(failure, submit);
    }
  }

  function submit(): void {
    const found = {
      displayName: problemWith(displayNameSchema, displayName),
      handle: problemWith(handleSchema, handle),
    };
    setProblems(found);
    if (found.displayName || found.handle || creating.isPending) return;
    if (!token || !birthDate || !city) return;
    creating.mutate(
      { token, body: { birthDate, city, handle, displayName } },
      { onError: explain },
    );
  }

  function type(field: keyof Problems, text: string): void {
    useSignUp.setState({ [field]: text });
    setProblems({ ...problems, [field]: undefined });
  }

  if (!token || !birthDate || !city) return <Redirect href="/welcome" />;
  return (
    <StepPage
      step="profile"
      title={'What do friends\ncall you?'}
      lead="They’ll find you by your handle."
      backTo="/welcome"
      footer={<PillButton label="Start exploring" busy={creating.isPending} onPress={submit} />}
    >
      <TextField
        label="Display name"
        error={problems.displayName}
        value={displayName}
        onChangeText={(text) => type('displayName', text)}
        onSubmitEditing={() => handleInput.current?.focus()}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
      />
      <TextField
        ref={handleInput}
        label="Handle"
        placeholder="@"
        hint="3 to 20 letters, digits or underscores."
        error={problems.handle}
        value={handle}
        onChangeText={(text) => type('handle', text)}
        onSubmitEditing={submit}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </StepPage>
  );
}
