import { ADULT_AGE, isAdult } from '@crowd/core';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { DetailPage } from '@/components/ui/detail-page';
import { Glow } from '@/components/ui/glow';
import { PillButton } from '@/components/ui/pill-button';
import { TextField } from '@/components/ui/text-field';
import { LEVEL_LOOKS } from '@/constants/levels';
import { space } from '@/constants/theme';
import { readBirthDate } from '@/lib/birth-date';
import { useNow } from '@/stores/clock';
import { useSession } from '@/stores/session';
import { forgetSignUp, useSignUp } from '@/stores/sign-up';
import { LevelKey } from './level-key';
import { useRoomForPicture } from './use-room-for-picture';

export function WelcomeStep(): ReactElement {
  const hasExpired = useSession((session) => session.expiredEmail !== null);
  const { token, email } = useSignUp();
  const now = useNow();
  const hasRoom = useRoomForPicture();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  if (hasExpired) return <Redirect href="/sign-in" />;

  const birth = readBirthDate(typed, now);

  function submit(): void {
    if ('problem' in birth) return setError(birth.problem);
    if (isAdult(birth.date, now)) {
      useSignUp.setState({ birthDate: birth.date });
      return router.push('/onboarding/city');
    }
    forgetSignUp();
    router.replace('/onboarding/refused');
  }

  return (
    <DetailPage
      backTo={false}
      backdrop={<Glow tint={LEVEL_LOOKS.filling.colour} strength={0.6} />}
      footer={
        <>
          <PillButton label="Continue" onPress={submit} />
          <PillButton
            compact
            kind="plain"
            label="I have an account"
            onPress={() => router.push('/sign-in')}
          />
        </>
      }
    >
      <View style={styles.pitch}>
        <AppText size="label" tone="muted">
          Live Venue Crowd
        </AppText>
        <AppText role="heading" size="hero">
          {'How full is it\nright now?'}
        </AppText>
        <AppText tone="muted">
          {token
            ? `${email} has no account yet. Three quick questions will make one.`
            : 'Gyms, cafés, pubs and parties, counted by people who are there.'}
        </AppText>
      </View>
      {hasRoom && <LevelKey />}
      <TextField
        label="Date of birth"
        placeholder="DD/MM/YYYY"
        hint={
          'spelled' in birth
            ? birth.spelled
            : `For ages ${ADULT_AGE} and over. Nobody else sees it.`
        }
        error={error}
        value={typed}
        onChangeText={(text) => {
          setTyped(text.replace(/^(\d\d)(\d\d)(\d{4})$/, '$1/$2/$3'));
          setError(undefined);
        }}
        onSubmitEditing={submit}
        autoComplete={Platform.OS === 'web' ? 'off' : 'birthdate-full'}
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
        returnKeyType="next"
      />
    </DetailPage>
  );
}

const styles = StyleSheet.create({ pitch: { gap: space.sm } });
