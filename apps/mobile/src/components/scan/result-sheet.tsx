import { BONUS_AFTER, describePeople, HOUR, SCAN_XP, type ScanResult } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { LevelBadge } from '@/components/ui/level-badge';
import { Panel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { Sheet } from '@/components/ui/sheet';
import { BADGE_ICONS } from '@/constants/badges';
import { layout, space } from '@/constants/theme';

function Reward({ scan, xpGained, badges, place }: ScanResult): ReactElement {
  const bonus = xpGained - SCAN_XP;
  return (
    <>
      <View>
        <AppText size="hero">{`+${xpGained} XP`}</AppText>
        <AppText tone="muted">
          {`You counted ${describePeople(scan.count)}.`}
          {bonus > 0 &&
            ` ${bonus} XP is a bonus for the first count here in ${BONUS_AFTER / HOUR} hours.`}
        </AppText>
      </View>
      {badges.map(({ id, name, rule }) => (
        <Panel key={id} style={styles.badge}>
          <Icon name={BADGE_ICONS[id]} size={28} />
          <View style={layout.fill}>
            <AppText size="strong">{`New badge: ${name}`}</AppText>
            <AppText size="small" tone="muted">
              {rule}
            </AppText>
          </View>
        </Panel>
      ))}
      <Panel style={styles.level}>
        <AppText size="strong" style={layout.shrink}>{`${place.name} now`}</AppText>
        <LevelBadge level={place.level} count={place.medianCount} />
      </Panel>
    </>
  );
}

export function ResultSheet(props: { result: ScanResult; onClose: () => void }): ReactElement {
  const { result, onClose } = props;
  const { flagged, count } = result.scan;
  return (
    <Sheet
      open
      title={flagged ? 'Held for a check' : 'Count sent'}
      onClose={onClose}
      footer={<PillButton label="Done" onPress={onClose} />}
    >
      {flagged ? (
        <AppText tone="muted">
          {`Your count of ${count} is far above other recent counts here, so a moderator will look at it. It doesn’t change the level yet, and you get your XP once it is approved.`}
        </AppText>
      ) : (
        <Reward {...result} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badge: { ...layout.row, gap: space.md },
  level: { ...layout.wrap, justifyContent: 'space-between' },
});
