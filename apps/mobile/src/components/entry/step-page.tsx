import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { DetailPage } from '@/components/ui/detail-page';
import { colour, corner, layout, space } from '@/constants/theme';
import { useSignUp } from '@/stores/sign-up';

const STEPS = ['city', 'location', 'email', 'code', 'profile'] as const;

interface Props {
  step: (typeof STEPS)[number];
  title: string;
  lead: string;
  backTo: Href;
  footer: ReactNode;
  children: ReactNode;
}

/** One question of signing up or in. Only someone signing up sees the progress. */
export function StepPage({ step, title, lead, children, ...page }: Props): ReactElement {
  const isSigningUp = useSignUp((answers) => answers.birthDate !== undefined);
  const reached = STEPS.indexOf(step);
  return (
    <DetailPage
      {...page}
      actions={
        isSigningUp && (
          <View
            accessible
            role="img"
            aria-label={`Step ${reached + 1} of ${STEPS.length}`}
            style={styles.progress}
          >
            {STEPS.map((name, index) => (
              <View key={name} style={[styles.dash, index <= reached && styles.reached]} />
            ))}
          </View>
        )
      }
    >
      <View style={styles.question}>
        <AppText role="heading" size="hero">
          {title}
        </AppText>
        <AppText tone="muted">{lead}</AppText>
      </View>
      {children}
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.sm },
  progress: { ...layout.row, gap: space.xs },
  dash: { width: 16, height: 4, borderRadius: corner.pill, backgroundColor: colour.veilStrong },
  reached: { backgroundColor: colour.text },
});
