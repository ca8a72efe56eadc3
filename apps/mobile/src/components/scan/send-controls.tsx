import type { PlacePage } from '@crowd/core';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { remedyFor } from '@/components/place/scan-remedies';
import { AppText } from '@/components/ui/app-text';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { PillButton } from '@/components/ui/pill-button';
import { colour, corner, space } from '@/constants/theme';
import { scanBlockFor, type ScanBlock } from '@/lib/scan-block';
import { isSending, reviewOf, type Review } from '@/lib/scan/flow';
import { parseCount } from '@/lib/scan/typed-count';
import { useNow } from '@/stores/clock';
import { usePosition } from '@/stores/position';
import { CountStepper } from './count-readout';
import type { FlowProps } from './scan-stage';

/** Any other reason rests on the watched position, and sending takes a fresh one. */
const FINAL_BLOCKS: ScanBlock['code'][] = ['offline', 'place_removed', 'cooldown', 'daily_limit'];

function useBlock({ place, scanLimit }: PlacePage, review: Review | null): ScanBlock | null {
  const block = scanBlockFor({
    online: useOnline(),
    reading: usePosition(),
    now: useNow(),
    place,
    // The limit may come from this very scan, whose result a retry will fetch.
    scanLimit: review?.mayHaveLanded ? null : scanLimit,
  });
  return block?.code === 'locating' || review?.step === 'sending' ? null : block;
}

export function SendControls({ page, ...props }: FlowProps & { page: PlacePage }): ReactElement {
  const { flow, dispatch } = props;
  const review = reviewOf(flow);
  const count = review && parseCount(review.typed);
  const block = useBlock(page, review);
  const isBlocked = block !== null && FINAL_BLOCKS.includes(block.code);
  const problem = isBlocked ? block : (review?.failure ?? block);
  const remedy = problem && remedyFor(problem.code);

  const send = (): void => {
    Keyboard.dismiss();
    if (count === null || isBlocked) dispatch({ type: 'hold' });
    else dispatch({ type: 'send', count, timeMs: Date.now() });
  };

  return (
    <>
      {problem && (
        <View style={styles.problem}>
          <AppText role="alert" size="small" centred>
            {problem.message}
          </AppText>
          {remedy && (
            <PillButton
              compact
              kind="secondary"
              label={remedy.label}
              onPress={() => {
                if (review?.failure) dispatch({ type: 'hold' });
                remedy.onPress();
              }}
            />
          )}
        </View>
      )}
      <CountStepper {...props} />
      <PillButton
        label={`Confirm for ${page.place.name}`}
        disabled={count === null || isBlocked}
        busy={isSending(flow)}
        onPress={send}
      />
      {review?.step === 'second_look' && count !== null && (
        <ConfirmDialog
          open
          title="Take a second look"
          message={`The camera saw about ${review.estimate.count}, and you put ${count}. Is that right for ${page.place.name}?`}
          confirmLabel={`Yes, send ${count}`}
          cancelLabel="Change it"
          onConfirm={send}
          onCancel={() => dispatch({ type: 'hold' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problem: {
    padding: space.md,
    gap: space.sm,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: colour.danger,
  },
});
