import { describeAdvice, describePeople, formatIst, isOpenAt } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { colour, corner, layout, space } from '@/constants/theme';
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
        <View>
          <View style={layout.row}>
            <Icon name={advice.verdict === 'wait' ? 'hourglass' : 'walk'} size={22} />
            <AppText size="title" style={layout.shrink}>
              {words.headline}
            </AppText>
          </View>
          <AppText tone="muted">{`${words.reason}.${caveat}`}</AppText>
        </View>
      )}
      {bestTime && bestAt && (
        <View style={words && styles.divided}>
          <AppText size="strong">{`Best time today: ${bestAt <= now ? 'now' : formatIst(bestAt, 'HH:mm')}`}</AppText>
          <AppText
            size="small"
            tone="muted"
          >{`The quietest hour left, usually about ${describePeople(bestTime.avgCount)}.`}</AppText>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.xl, paddingHorizontal: 20 },
  divided: { paddingTop: space.md, borderTopWidth: 1, borderColor: colour.hairline },
});
