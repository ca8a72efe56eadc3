import type { Href } from 'expo-router';
import { useState, type Dispatch, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/app-text';
import { EmptyView } from '@/components/ui/empty-view';
import { PillButton } from '@/components/ui/pill-button';
import { RoundButton } from '@/components/ui/round-button';
import { LEVEL_LOOKS } from '@/constants/levels';
import { colour, corner, layout, space } from '@/constants/theme';
import { goBack } from '@/lib/go-back';
import { openSettings } from '@/lib/open-settings';
import { isSending, usesCamera, type Flow, type FlowEvent } from '@/lib/scan/flow';
import { CountedCrowd, HeldCount } from './held-count';
import { LiveCamera } from './live-camera';
import { PersonMarks } from './person-marks';
import { PrivacySheet } from './privacy-sheet';
import { guidanceFor, STOP_WORDS } from './scan-words';
import { SweepGuide } from './sweep-guide';

export interface FlowProps {
  flow: Flow;
  dispatch: Dispatch<FlowEvent>;
}

interface Props extends FlowProps {
  title: string;
  backTo: Href;
  /** False while only trying the counter. */
  sends: boolean;
  /** The count and its buttons, under the picture. */
  children: ReactNode;
}

/** The bar must leave room for the picture at any text size. */
const BAR_SCALE_LIMIT = 1.3;

function Picture({ flow, dispatch }: FlowProps): ReactElement {
  const counting = flow.phase === 'counting' ? flow : null;
  return (
    <>
      <LiveCamera report={dispatch}>
        {counting && !counting.tilted && <PersonMarks marks={counting.sweep.reading.marks} />}
      </LiveCamera>
      <SweepGuide {...guidanceFor(flow)} coverage={counting?.sweep.reading.coverage ?? 0} />
    </>
  );
}

/** What Scan and "Try the counter" share: the camera, and each way that it can end. */
export function ScanStage({ flow, dispatch, title, backTo, sends, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [showsPrivacy, setShowsPrivacy] = useState(false);
  const restart = (): void => dispatch({ type: 'restart' });
  const stoppedBy = flow.phase === 'stopped' ? flow.reason : null;

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.screen}>
      <View
        style={[styles.column, { paddingTop: top + space.md, paddingBottom: bottom + space.md }]}
      >
        <View style={styles.bar}>
          <RoundButton icon="chevron-back" label="Back" onPress={() => goBack(backTo)} />
          <View style={layout.fill}>
            <AppText
              role="heading"
              size="lead"
              centred
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_SCALE_LIMIT}
            >
              {title}
            </AppText>
            <AppText size="caption" tone="muted" centred maxFontSizeMultiplier={BAR_SCALE_LIMIT}>
              No picture is kept or sent
            </AppText>
          </View>
          <RoundButton
            icon="shield-checkmark-outline"
            label="Show someone that nothing is recorded"
            // iOS could not present the result over this sheet.
            disabled={isSending(flow)}
            onPress={() => {
              dispatch({ type: 'stopped', reason: 'paused' });
              setShowsPrivacy(true);
            }}
          />
        </View>

        <View style={styles.stage}>
          {usesCamera(flow) ? (
            <Picture flow={flow} dispatch={dispatch} />
          ) : (
            <ScrollView
              tabIndex={0}
              contentContainerStyle={flow.phase === 'done' ? styles.aboveSheet : styles.still}
            >
              {stoppedBy && (
                <View role="alert">
                  <EmptyView {...STOP_WORDS[stoppedBy]} />
                </View>
              )}
              {flow.phase === 'review' && (
                <HeldCount review={flow} onRestart={sends ? restart : undefined} />
              )}
              {flow.phase === 'done' && (
                <CountedCrowd
                  count={flow.result.scan.count}
                  tint={LEVEL_LOOKS[flow.result.place.level].colour}
                />
              )}
            </ScrollView>
          )}
        </View>

        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.panel}
          contentContainerStyle={styles.controls}
        >
          {stoppedBy === 'denied' && <PillButton label="Open settings" onPress={openSettings} />}
          {stoppedBy ? (
            <PillButton
              kind={stoppedBy === 'denied' ? 'secondary' : 'primary'}
              label="Start again"
              onPress={restart}
            />
          ) : (
            children
          )}
        </ScrollView>
      </View>
      <PrivacySheet
        open={showsPrivacy}
        sends={sends}
        onClose={() => {
          setShowsPrivacy(false);
          if (stoppedBy === 'paused') restart();
        }}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: { ...layout.column, flex: 1, gap: space.sm },
  bar: { ...layout.row, paddingHorizontal: space.lg },
  stage: {
    flex: 1,
    minHeight: '20%',
    marginHorizontal: space.sm,
    overflow: 'hidden',
    borderRadius: corner.xl,
    backgroundColor: colour.sunken,
  },
  still: { flexGrow: 1, justifyContent: 'center' },
  aboveSheet: { paddingTop: space.huge * 2 },
  panel: { flexGrow: 0 },
  controls: { paddingTop: space.xs, paddingHorizontal: space.lg, gap: space.sm },
});
