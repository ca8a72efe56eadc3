import { ComicRelief_400Regular } from '@expo-google-fonts/comic-relief/400Regular';
import { ComicRelief_700Bold } from '@expo-google-fonts/comic-relief/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager } from '@tanstack/react-query';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnection } from '@/api/connection';
import { watchForeground } from '@/lib/foreground';
import { restoreCityList } from '@/queries/city-places';
import { startClock, tickClock } from '@/stores/clock';
import { restoreSession, useSession } from '@/stores/session';
import { useViewing } from '@/stores/viewing';

void SplashScreen.preventAutoHideAsync();

let starting: Promise<void> | undefined;

/** With the saved places in hand, Explore's first frame is its list and not a skeleton. */
async function restoreAccount(): Promise<void> {
  await restoreSession();
  if (useSession.getState().user) await restoreCityList(useViewing.getState().city);
}

async function start(): Promise<void> {
  // With a font missing the app is plainer, but it still opens.
  await Promise.allSettled([
    Font.loadAsync({ ComicRelief_400Regular, ComicRelief_700Bold, ...Ionicons.font }),
    restoreAccount(),
    startClock(),
  ]);
  watchConnection();
  watchForeground((inFront) => {
    tickClock();
    focusManager.setFocused(inFront);
  });
}

/** Holds the splash screen, and is false, until the fonts and the saved session are ready. */
export function useStartup(): boolean {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    starting = starting ?? start();
    void starting.then(() => setReady(true));
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
