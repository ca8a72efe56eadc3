import { bonusXpAt, describeAge } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { LevelMark } from '@/components/ui/level-badge';
import { Panel } from '@/components/ui/panel';
import { PixelCrowd } from '@/components/ui/pixel-crowd';
import { FADED_OPACITY, LEVEL_LOOKS } from '@/constants/levels';
import { colour, corner, layout, space } from '@/constants/theme';
import type { PlaceNow } from '@/lib/place-now';
import { useNow } from '@/stores/clock';
import { EvidenceTags, Tag } from './evidence-tags';

/** The figures in the picture of the room; the share that is lit is the share of its capacity. */
const ROOM_SIZE = 12;

function roomTints({ level, medianCount, capacityEstimate }: PlaceNow['place']): string[] {
  const lit = capacityEstimate ? Math.ceil(((medianCount ?? 0) * ROOM_SIZE) / capacityEstimate) : 0;
  return Array.from({ length: ROOM_SIZE }, (_, seat) =>
    seat < lit ? LEVEL_LOOKS[level].colour : colour.veilStrong,
  );
}

export function LevelCard({ view }: { view: PlaceNow }): ReactElement {
  const { place, faded } = view;
  const { colour: tint, word } = LEVEL_LOOKS[place.level];
  const isKnown = place.level !== 'unknown';

  return (
    <Panel role="region" aria-label="Crowd level" style={styles.card}>
      <View style={styles.level}>
        <LevelMark level={place.level} faded={faded} size={isKnown ? 26 : 20} />
        <AppText
          aria-live="polite"
          size={isKnown ? 'hero' : 'title'}
          style={[layout.shrink, { color: tint }]}
        >
          {word}
        </AppText>
      </View>
      {/* Without the capacity, an unlit row would picture a live place as empty. */}
      {(place.capacityEstimate !== undefined || !isKnown) && (
        <PixelCrowd tints={roomTints(place)} opacity={faded ? FADED_OPACITY : 1} />
      )}
      {isKnown ? <LiveEvidence view={view} /> : <PastEvidence place={place} />}
    </Panel>
  );
}

function LiveEvidence({ view }: { view: PlaceNow }): ReactElement {
  const { place, evidence, faded } = view;
  const now = useNow();
  const counts = evidence?.counts ?? 0;
  const line = [
    `${Math.round(place.medianCount ?? 0)} counted`,
    place.lastCountAt && describeAge(Date.parse(place.lastCountAt), now),
    counts > 0 && `${counts}\u00A0${counts === 1 ? 'count' : 'counts'}`,
  ];
  return (
    <>
      <View>
        <AppText size="lead">{line.filter(Boolean).join(', ')}</AppText>
        {counts > 1 && (
          <AppText size="small" tone="muted">
            {`That’s the median; the last was ${place.lastCount}.`}
          </AppText>
        )}
        {faded && (
          <AppText size="small" tone="muted">
            This count is getting old.
          </AppText>
        )}
      </View>
      {evidence && <EvidenceTags evidence={evidence} />}
    </>
  );
}

function PastEvidence({ place }: Pick<PlaceNow, 'place'>): ReactElement {
  const now = useNow();
  const lastCountAt = place.lastCountAt === null ? null : Date.parse(place.lastCountAt);
  const bonus = bonusXpAt(lastCountAt, now);
  // The city's list, which stands in until the page loads, leaves out older counts.
  const isFromList = place.capacityEstimate === undefined;
  return (
    <>
      {lastCountAt === null ? (
        !isFromList && <AppText size="lead">Be the first to count</AppText>
      ) : (
        <AppText tone="muted">{`Not live. The last count was ${place.lastCount}, ${describeAge(lastCountAt, now)}.`}</AppText>
      )}
      {bonus > 0 && (
        <View style={layout.wrap}>
          <Tag icon="sparkles">{`+${bonus} bonus XP for the next scan`}</Tag>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.xl, padding: 20, gap: space.lg },
  level: { ...layout.row, gap: space.md },
});
