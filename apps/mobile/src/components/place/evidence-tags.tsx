import type { PlacePage, Trend, UsualComparison } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { colour, corner, layout, space } from '@/constants/theme';

interface TagProps {
  icon: IconName;
  children: string;
}

const TAGS: Record<Trend | UsualComparison, TagProps> = {
  rising: { icon: 'trending-up', children: 'Rising' },
  steady: { icon: 'remove', children: 'Steady' },
  falling: { icon: 'trending-down', children: 'Falling' },
  busier: { icon: 'arrow-up', children: 'Busier than usual' },
  usual: { icon: 'reorder-two', children: 'About as usual' },
  quieter: { icon: 'arrow-down', children: 'Quieter than usual' },
};

export function Tag({ icon, children }: TagProps): ReactElement {
  return (
    <View style={styles.tag}>
      <Icon name={icon} size={14} />
      <AppText size="label" style={layout.shrink}>
        {children}
      </AppText>
    </View>
  );
}

export function EvidenceTags({ evidence }: Pick<PlacePage, 'evidence'>): ReactElement | null {
  const { trend, versusUsual, earlyEstimate } = evidence;
  if (!trend && !versusUsual && !earlyEstimate) return null;
  return (
    <View style={layout.wrap}>
      {trend && <Tag {...TAGS[trend]} />}
      {versusUsual && <Tag {...TAGS[versusUsual]} />}
      {earlyEstimate && <Tag icon="flask">Early estimate</Tag>}
      {earlyEstimate && (
        <AppText size="caption" tone="muted" style={styles.why}>
          This place’s size is still being learned, so go by the head count.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...layout.row,
    flexShrink: 1,
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    backgroundColor: colour.veil,
  },
  why: { width: '100%' },
});
