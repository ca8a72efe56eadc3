import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DemoMark } from '@/components/shell/demo-mark';
import { FailureView } from '@/components/ui/empty-view';
import { ToastHost } from '@/components/ui/toast';
import { STACK_OPTIONS } from '@/constants/navigation';
import { layout } from '@/constants/theme';
import { useCleanSlate } from '@/hooks/use-clean-slate';
import { useStartup } from '@/hooks/use-startup';
import { cache } from '@/queries/cache';
import { useSession } from '@/stores/session';

export default function RootLayout(): ReactElement | null {
  const isReady = useStartup();
  const isSignedIn = useSession((session) => session.user !== null);
  useCleanSlate();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={layout.screen}>
      <QueryClientProvider client={cache}>
        <ThemeProvider value={DarkTheme}>
          <StatusBar style="light" />
          <DemoMark>
            <Stack screenOptions={STACK_OPTIONS}>
              <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(app)" />
              </Stack.Protected>
              <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="(entry)" />
              </Stack.Protected>
            </Stack>
            <ToastHost />
          </DemoMark>
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View style={[layout.screen, layout.centred]}>
      <FailureView error={error} onRetry={retry} />
    </View>
  );
}
