import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/constants/theme';
import { AppText } from './app-text';

interface Props {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function TitledBlock({ title, trailing, children }: Props): ReactElement {
  return (
    <View style={styles.block}>
      <View style={layout.row}>
        <AppText role="heading" aria-level={2} size="title" style={layout.fill}>
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.sm } });
