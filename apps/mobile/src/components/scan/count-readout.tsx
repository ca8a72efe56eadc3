import { MAX_COUNT } from '@crowd/core';
import type { Estimate } from '@crowd/counter';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Press } from '@/components/ui/press';
import { colour, corner, font, layout, space, TAP_SIZE } from '@/constants/theme';
import { isSending, reviewOf, type Flow } from '@/lib/scan/flow';
import { clampCount, parseCount } from '@/lib/scan/typed-count';
import type { FlowProps } from './scan-stage';
import { describeRange } from './scan-words';

const BIG_STEP = 10;
const NO_COUNT = '?';

function estimateIn(flow: Flow): Estimate | null {
  if (flow.phase === 'counting') return flow.sweep.reading.estimate;
  return flow.phase === 'review' ? flow.estimate : null;
}

function RangeLine({ estimate }: { estimate: Estimate | null }): ReactElement {
  return (
    <AppText size="small" tone="muted" centred>
      {estimate ? describeRange(estimate) : 'No count yet'}
    </AppText>
  );
}

/** The camera's count, which cannot be changed. */
export function CountReadout({ flow }: { flow: Flow }): ReactElement {
  const estimate = estimateIn(flow);
  return (
    <View accessible style={styles.readout}>
      <AppText testID="count" allowFontScaling={false} style={styles.number}>
        {estimate?.count ?? NO_COUNT}
      </AppText>
      <RangeLine estimate={estimate} />
    </View>
  );
}

/** The camera's count. Once it has settled, it can be stepped or typed over. */
export function CountStepper({ flow, dispatch }: FlowProps): ReactElement {
  const estimate = estimateIn(flow);
  const review = reviewOf(flow);
  const isLocked = !review || isSending(flow);
  const count = review && parseCount(review.typed);

  const stepButton = (by: number): ReactElement => {
    const disabled = isLocked || (count !== null && clampCount(count + by) === count);
    const size = Math.abs(by);
    return (
      <Press
        aria-label={`${size} ${by < 0 ? 'fewer' : 'more'}`}
        disabled={disabled}
        style={styles.step}
        onPress={() => dispatch({ type: 'step', by })}
      >
        <AppText
          size={size === 1 ? 'heading' : 'label'}
          allowFontScaling={false}
          style={disabled && styles.off}
        >
          {`${by < 0 ? '−' : '+'}${size === 1 ? '' : size}`}
        </AppText>
      </Press>
    );
  };

  return (
    <View style={styles.readout}>
      <View style={styles.row}>
        {stepButton(-BIG_STEP)}
        {stepButton(-1)}
        <TextInput
          aria-label="People counted"
          inputMode="numeric"
          enterKeyHint="done"
          keyboardAppearance="dark"
          selectTextOnFocus
          allowFontScaling={false}
          readOnly={isLocked}
          placeholder={NO_COUNT}
          placeholderTextColor={colour.muted}
          value={review?.typed ?? (estimate ? String(clampCount(estimate.count)) : '')}
          style={[styles.number, styles.field]}
          onFocus={() => dispatch({ type: 'hold' })}
          onChangeText={(text) => dispatch({ type: 'type', text })}
        />
        {stepButton(1)}
        {stepButton(BIG_STEP)}
      </View>
      {review && count === null ? (
        <AppText role="alert" size="small" tone="danger" centred>
          {`Type a whole number from 0 to ${MAX_COUNT}`}
        </AppText>
      ) : (
        <RangeLine estimate={estimate} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { gap: space.xs },
  row: { ...layout.row, justifyContent: 'space-between', gap: space.xs },
  number: {
    height: 60,
    fontFamily: font.bold,
    fontSize: 40,
    lineHeight: 60,
    textAlign: 'center',
    color: colour.text,
  },
  field: {
    flex: 1,
    minWidth: 0,
    maxWidth: 130,
    padding: 0,
    // A line height sets an iOS field's text off centre.
    lineHeight: undefined,
    borderRadius: corner.md,
    backgroundColor: colour.veil,
  },
  step: {
    ...layout.centred,
    width: TAP_SIZE,
    height: TAP_SIZE,
    borderRadius: corner.pill,
    backgroundColor: colour.veilStrong,
  },
  off: { color: colour.outline },
});
