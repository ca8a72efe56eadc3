import { getHealth } from '@crowd/core';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { watchForeground } from '@/lib/foreground';
import { watchNetwork } from '@/lib/network';
import { setDemo } from '@/stores/demo';
import { backoffDelay } from './backoff';
import { request } from './client';

// "Online" means that our server answers. Every request reports to `onlineManager`.

let failedChecks = 0;
let nextCheck: ReturnType<typeof setTimeout> | undefined;

function scheduleCheck(): void {
  clearTimeout(nextCheck);
  if (onlineManager.isOnline()) failedChecks = 0;
  else nextCheck = setTimeout(checkServer, backoffDelay(failedChecks++));
}

export function checkServer(): void {
  request(getHealth).then(({ demo }) => setDemo(demo === true), scheduleCheck);
}

export function watchConnection(): void {
  onlineManager.setEventListener((setOnline) =>
    watchNetwork((connected) => (connected ? checkServer() : setOnline(false))),
  );
  onlineManager.subscribe((online) => {
    scheduleCheck();
    if (online) checkServer();
  });
  watchForeground((inFront) => inFront && checkServer());
  checkServer();
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
