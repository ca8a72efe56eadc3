import { CITIES, CITY_CODES } from '@crowd/core';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PillButton } from '@/components/ui/pill-button';
import { Press } from '@/components/ui/press';
import { colour, corner, layout, space } from '@/constants/theme';
import { useSignUp } from '@/stores/sign-up';
import { useAnswersAtMount } from './use-answers-at-mount';
import { StepPage } from './step-page';

export function CityStep(): ReactElement {
  const city = useSignUp((answers) => answers.city);
  if (!useAnswersAtMount().birthDate) return <Redirect href="/welcome" />;

  return (
    <StepPage
      step="city"
      title={'Which city\nis home?'}
      lead="You join its leaderboard. You can look at the others any time."
      backTo="/welcome"
      footer={
        <PillButton
          label="Continue"
          disabled={!city}
          onPress={() => router.push('/onboarding/location')}
        />
      }
    >
      <View role="radiogroup" aria-label="Home city" style={styles.choices}>
        {CITY_CODES.map((code) => {
          const chosen = code === city;
          return (
            <Press
              key={code}
              role="radio"
              aria-checked={chosen}
              onPress={() => useSignUp.setState({ city: code })}
              style={[styles.choice, chosen && styles.chosen]}
            >
              <AppText size="lead">{CITIES[code].name}</AppText>
              <Icon
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                tint={chosen ? colour.action : colour.outline}
              />
            </Press>
          );
        })}
      </View>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  // The rows stretch a little on a tall screen, and all five fit on a short one.
  choices: { flexGrow: 1, gap: 6 },
  choice: {
    ...layout.row,
    flexGrow: 1,
    maxHeight: 72,
    paddingVertical: 10,
    paddingHorizontal: space.lg,
    justifyContent: 'space-between',
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: colour.hairline,
    backgroundColor: colour.veil,
  },
  chosen: { borderColor: colour.action, backgroundColor: colour.veilStrong },
});
