import { ACCESSORIES, isUnlocked, userLevel, XP_PER_LEVEL } from '@crowd/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PixelAvatar } from '@/components/avatar/pixel-avatar';
import { AppText } from '@/components/ui/app-text';
import { Panel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { colour, corner, layout, space } from '@/constants/theme';
import { useUser } from '@/stores/session';

export function ProgressCard(): ReactElement {
  const { avatar, displayName, handle, xp } = useUser();
  const next = ACCESSORIES.find((accessory) => !isUnlocked(accessory, xp));
  const towardsNextLevel = (xp % XP_PER_LEVEL) / XP_PER_LEVEL;
  return (
    <Panel>
      <View style={styles.person}>
        <PixelAvatar avatar={avatar} size={80} />
        <View style={layout.fill}>
          <AppText size="title">{displayName}</AppText>
          <AppText tone="muted">{`@${handle}`}</AppText>
        </View>
      </View>
      <View style={styles.figures}>
        <AppText size="lead">{`Level ${userLevel(xp)}`}</AppText>
        <AppText size="lead">{`${xp} XP`}</AppText>
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.progress, { width: `${towardsNextLevel * 100}%` }]} />
      </View>
      {next && (
        <AppText size="small" tone="muted">
          {`Next unlock: ${next.name}, at ${next.xpRequired} XP`}
        </AppText>
      )}
      <PillButton compact icon="brush" label="Edit avatar" onPress={() => router.push('/avatar')} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  person: { ...layout.row, gap: space.lg },
  figures: { ...layout.wrap, justifyContent: 'space-between' },
  track: { borderRadius: corner.pill, backgroundColor: colour.veilStrong, overflow: 'hidden' },
  progress: { height: space.sm, borderRadius: corner.pill, backgroundColor: colour.text },
});
