import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { colour, layout, space } from '@/constants/theme';

export interface PageScrollProps {
  children: ReactNode;
  /** Turns on pull to refresh, which spins until this settles. */
  onRefresh?: () => Promise<unknown>;
  scrollEnabled?: boolean;
}

/** The scrolling column of every page, padded to clear whatever floats over its ends. */
export function PageScroll(props: PageScrollProps & { top: number; bottom: number }): ReactElement {
  const { children, onRefresh, scrollEnabled, top, bottom } = props;
  const [refreshing, setRefreshing] = useState(false);

  return (
    <ScrollView
      tabIndex={0}
      scrollEnabled={scrollEnabled}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            tintColor={colour.text}
            progressViewOffset={top}
            onRefresh={() => {
              setRefreshing(true);
              void onRefresh().finally(() => setRefreshing(false));
            }}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.column, flexGrow: 1, paddingHorizontal: space.lg, gap: space.xl },
});
