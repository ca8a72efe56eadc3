import { describeAdvice, formatIst, isOpenAt } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { Panel } from '@/components/ui/panel';
import { corner, space } from '@/constants/theme';
import { describePeople } from '@/lib/people';
import type { PlaceNow } from '@/lib/place-now';
import { useNow } from '@/stores/clock';

export function AdviceCard({ view }: { view: PlaceNow }): ReactElement | null {
  const { advice, bestTime, place } = view;
  const now = useNow();
  if (!advice && !bestTime) return null;

  const words = advice && describeAdvice(advice);
  const caveat =
    place.hours && !isOpenAt(place.hours, now) ? ' Its listed hours say closed, though.' : '';
  const bestAt = bestTime && Date.parse(bestTime.at);
  return (
    <Panel role="region" aria-label="Advice" style={styles.card}>
      {words && (
        <ListRow
          icon={advice.verdict === 'wait' ? 'hourglass' : 'walk'}
          title={words.headline}
          detail={`${words.reason}.${caveat}`}
        />
      )}
      {bestTime && bestAt && (
        <ListRow
          icon="star"
          title={`Best time today: ${bestAt <= now ? 'now' : formatIst(bestAt, 'HH:mm')}`}
          detail={`Usually about ${describePeople(bestTime.avgCount)}.`}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.xl, paddingVertical: space.sm, gap: 0 },
});
