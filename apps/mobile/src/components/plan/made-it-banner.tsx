import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { colour, layout, space } from '@/constants/theme';

export function MadeItBanner(): ReactElement {
  return (
    <Panel aria-live="polite" style={[layout.row, { gap: space.lg, borderColor: colour.outline }]}>
      <Icon name="sparkles" size={32} />
      <View style={layout.fill}>
        <AppText role="heading" aria-level={2} size="heading">
          You made it
        </AppText>
        <AppText tone="muted">Everyone turned up.</AppText>
      </View>
    </Panel>
  );
}
