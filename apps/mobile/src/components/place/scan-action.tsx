import type { PlacePage } from '@crowd/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { CAMERA_DENIED } from '@/components/scan/scan-words';
import { AppText } from '@/components/ui/app-text';
import { FrostedPanel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { corner, layout, space } from '@/constants/theme';
import { useCameraDenied } from '@/hooks/use-camera-denied';
import type { PlaceNow } from '@/lib/place-now';
import { scanBlockFor } from '@/lib/scan-block';
import { useNow } from '@/stores/clock';
import { useDemo } from '@/stores/demo';
import { usePosition } from '@/stores/position';
import { remedyFor } from './scan-remedies';

const TRY_COUNTER = { label: 'Try the counter', onPress: () => router.push('/try-counter') };

const STAND_HERE_TIP = 'In the demo, tap “Stand here”.';

/** It floats, so at the largest text sizes it would cover the page. */
const REASON_SCALE_LIMIT = 1.4;

type Props = Pick<PlaceNow, 'place'> & Pick<PlacePage, 'scanLimit'>;

export function ScanAction({ place, scanLimit }: Props): ReactElement {
  const online = useOnline();
  const reading = usePosition();
  const now = useNow();
  const isDemo = useDemo((demo) => demo.isDemo);
  const cameraBlock = useCameraDenied() ? { code: 'camera_denied', message: CAMERA_DENIED } : null;
  const block = scanBlockFor({ online, place, reading, scanLimit, now }) ?? cameraBlock;
  if (!block)
    return <PillButton label="Scan" icon="scan" onPress={() => router.push(`/scan/${place.id}`)} />;

  const remedy = remedyFor(block.code);
  const canStandIn = isDemo && (block.code === 'too_far' || block.code === reading.problem);
  return (
    <FrostedPanel style={styles.panel}>
      <AppText
        aria-live="polite"
        size="small"
        maxFontSizeMultiplier={REASON_SCALE_LIMIT}
        style={styles.reason}
      >
        {canStandIn ? `${block.message} ${STAND_HERE_TIP}` : block.message}
      </AppText>
      <View style={layout.row}>
        <PillButton
          compact
          kind={remedy ? 'primary' : 'secondary'}
          style={layout.fill}
          {...(remedy ?? TRY_COUNTER)}
        />
        <PillButton compact disabled label="Scan" icon="scan" accessibilityHint={block.message} />
      </View>
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.md, gap: space.sm, borderRadius: corner.xl },
  reason: { paddingHorizontal: space.sm },
});
