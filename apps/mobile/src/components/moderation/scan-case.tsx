import { describeMoment, type ScanToReview } from '@crowd/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { layout } from '@/constants/theme';
import { scanVerdicts } from '@/queries/verdicts';
import { useNow } from '@/stores/clock';
import { CaseCard } from './case-card';

export function ScanCase({ scan }: { scan: ScanToReview }): ReactElement {
  const now = useNow();
  return (
    <CaseCard
      kind={scan.status === 'flagged' ? 'Flagged, held back' : 'Unusual, counted'}
      subject={`${scan.count} at ${scan.placeName}`}
      createdAt={scan.createdAt}
      verdicts={scanVerdicts(scan.id)}
    >
      <View>
        {scan.around.map(({ id, count, createdAt, status }) => {
          const isThis = id === scan.id;
          const look = isThis ? ({ size: 'strong' } as const) : ({ tone: 'muted' } as const);
          const mark = isThis ? ' · this one' : status === 'flagged' ? ' · flagged' : '';
          return (
            <View key={id} style={styles.count}>
              <AppText {...look}>{describeMoment(Date.parse(createdAt), now) + mark}</AppText>
              <AppText {...look}>{count}</AppText>
            </View>
          );
        })}
      </View>
      <ListRow
        title="All its counts"
        detail={`It is thought to hold ${scan.capacityEstimate}`}
        onPress={() => router.push(`/moderation/${scan.placeId}`)}
      />
    </CaseCard>
  );
}

const styles = StyleSheet.create({ count: { ...layout.row, justifyContent: 'space-between' } });
