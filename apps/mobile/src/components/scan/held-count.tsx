import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { PillButton } from '@/components/ui/pill-button';
import { PixelCrowd } from '@/components/ui/pixel-crowd';
import { colour, layout, space } from '@/constants/theme';
import type { Review } from '@/lib/scan/flow';
import { parseCount } from '@/lib/scan/typed-count';
import { STOP_WORDS } from './scan-words';

/** The room is drawn in this many rows, of as few seats as hold the count. */
const ROWS = 3;
const SEATS_PER_ROW = { least: 12, most: 30 };

/** One lit figure for each person, until the picture is full. */
export function CountedCrowd({ count, tint }: { count: number; tint: string }): ReactElement {
  const { least, most } = SEATS_PER_ROW;
  const seats = Math.min(most, Math.max(least, Math.ceil(count / ROWS)));
  return (
    <View style={styles.crowd}>
      {Array.from({ length: ROWS }, (_, row) => (
        <PixelCrowd
          key={row}
          tints={Array.from({ length: seats }, (_, seat) =>
            row * seats + seat < count ? tint : colour.veilStrong,
          )}
        />
      ))}
    </View>
  );
}

function describeEnd({ endedBy }: Review): string {
  if (endedBy === 'full_turn') return 'That’s a full turn, so it’s off now.';
  const isNews = endedBy && endedBy !== 'paused';
  return isNews ? `${STOP_WORDS[endedBy].title}. Your count is kept.` : 'It’s off now.';
}

/** Stands where the picture was, once the sweep is over. */
export function HeldCount(props: { review: Review; onRestart?: () => void }): ReactElement {
  const { review, onRestart } = props;
  const { count, atLeast } = review.estimate;
  return (
    <View style={styles.held}>
      <CountedCrowd count={parseCount(review.typed) ?? count} tint={colour.text} />
      <View role="status">
        <AppText size="lead" centred>
          {`The camera saw ${atLeast ? 'at least' : 'about'} ${count}`}
        </AppText>
        <AppText size="small" tone="muted" centred>
          {describeEnd(review)}
        </AppText>
      </View>
      {onRestart && (
        <PillButton
          compact
          kind="secondary"
          icon="refresh"
          label="Count again"
          disabled={review.step === 'sending'}
          onPress={onRestart}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  held: { ...layout.centred, gap: space.lg, padding: space.lg },
  crowd: { alignSelf: 'center', width: '80%', maxWidth: 300, gap: space.sm },
});
