import { CODE_DIGITS } from '@crowd/core';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isRefusal } from '@/api/errors';
import { PillButton } from '@/components/ui/pill-button';
import { TextField } from '@/components/ui/text-field';
import { showFailure, showToast } from '@/components/ui/toast';
import { font, typeScale } from '@/constants/theme';
import { useRequestCode, useVerifyCode } from '@/queries/sign-in';
import { useDemo } from '@/stores/demo';
import { StepPage } from './step-page';
import { useAnswersAtMount } from './use-answers-at-mount';

export function CodeStep(): ReactElement {
  const { email = '', birthDate, city } = useAnswersAtMount();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const verifying = useVerifyCode();
  const resending = useRequestCode();
  const isDemo = useDemo((demo) => demo.isDemo);
  if (!email) return <Redirect href="/sign-in" />;

  function submit(digits: string): void {
    if (digits.length !== CODE_DIGITS) return setError(`Enter all ${CODE_DIGITS} digits`);
    if (verifying.isPending) return;
    verifying.mutate(
      { email, code: digits },
      {
        onSuccess: (isSignedIn) => {
          if (isSignedIn) return;
          if (birthDate && city) router.replace('/onboarding/profile');
          else router.dismissTo('/welcome');
        },
        onError: (failure) => {
          if (isRefusal(failure, 'code_not_valid')) setError('Code not valid');
          else if (isRefusal(failure, 'suspended')) setError(failure.message);
          else showFailure(failure, () => submit(digits));
        },
      },
    );
  }

  function type(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_DIGITS);
    // Tries are few, so a key that changes nothing must not spend one.
    if (digits === code) return;
    setCode(digits);
    setError(undefined);
    if (digits.length === CODE_DIGITS) submit(digits);
  }

  function resend(): void {
    resending.mutate(email, {
      onSuccess: () => {
        type('');
        showToast('A new code is on its way.');
      },
      onError: (failure) => showFailure(failure, resend),
    });
  }

  return (
    <StepPage
      step="code"
      title={isDemo ? 'Check\nyour terminal' : 'Check\nyour inbox'}
      lead={
        isDemo
          ? `The demo sends no mail. It printed a code for ${email}.`
          : `We sent a code to ${email}.`
      }
      backTo="/sign-in"
      footer={
        <>
          <PillButton label="Continue" busy={verifying.isPending} onPress={() => submit(code)} />
          <PillButton
            compact
            kind="plain"
            label="Send a new code"
            busy={resending.isPending}
            onPress={resend}
          />
        </>
      }
    >
      <TextField
        label="Code"
        hint={isDemo ? undefined : 'Not there? Look in spam.'}
        error={error}
        value={code}
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.digits}
      />
    </StepPage>
  );
}

const styles = StyleSheet.create({
  digits: {
    fontFamily: font.bold,
    fontSize: typeScale.heading.fontSize,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
