import type { PlacePage } from '@crowd/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { AppText } from '@/components/ui/app-text';
import { FrostedPanel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { corner, layout, space } from '@/constants/theme';
import { openSettings } from '@/lib/open-settings';
import type { PlaceNow } from '@/lib/place-now';
import { scanBlockFor, type ScanBlock } from '@/lib/scan-block';
import { useNow } from '@/stores/clock';
import { askForLocation, relocate, usePosition } from '@/stores/position';

const TO_SETTINGS = { label: 'Open settings', onPress: openSettings };
const LOOK_AGAIN = { label: 'Find me again', onPress: relocate };

const REMEDIES: Partial<Record<ScanBlock['code'], { label: string; onPress: () => void }>> = {
  unasked: { label: 'Allow location', onPress: askForLocation },
  denied: TO_SETTINGS,
  approximate: TO_SETTINGS,
  no_fix: LOOK_AGAIN,
  imprecise: LOOK_AGAIN,
};

/** It floats, so at the largest text sizes it would cover the page. */
const REASON_SCALE_LIMIT = 1.4;

type Props = Pick<PlaceNow, 'place'> & Pick<PlacePage, 'scanLimit'>;

export function ScanAction({ place, scanLimit }: Props): ReactElement {
  const online = useOnline();
  const reading = usePosition();
  const now = useNow();
  const block = scanBlockFor({ online, place, reading, scanLimit, now });
  if (!block)
    return <PillButton label="Scan" icon="scan" onPress={() => router.push(`/scan/${place.id}`)} />;

  const remedy = REMEDIES[block.code];
  const scan = (
    <PillButton compact disabled label="Scan" icon="scan" accessibilityHint={block.message} />
  );
  return (
    <FrostedPanel style={styles.panel}>
      <View style={layout.row}>
        <AppText
          aria-live="polite"
          size="small"
          maxFontSizeMultiplier={REASON_SCALE_LIMIT}
          style={styles.reason}
        >
          {block.message}
        </AppText>
        {!remedy && scan}
      </View>
      {remedy && (
        <View style={layout.row}>
          <PillButton compact style={layout.fill} {...remedy} />
          {scan}
        </View>
      )}
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.md, gap: space.sm, borderRadius: corner.xl },
  reason: { flex: 1, paddingLeft: space.sm },
});
