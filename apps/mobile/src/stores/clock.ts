import { SECOND } from '@crowd/core';
import { z } from 'zod';
import { create } from 'zustand';
import { diskKeys } from '@/constants/disk-keys';
import { readFromDisk, writeToDisk } from '@/lib/disk';

/** Ages are shown in minutes. */
const TICK = 5 * SECOND;
/** Smaller differences are the reply's time in transit. */
const NOTABLE_DRIFT = SECOND;

let offset = 0;

/** The server's time, in milliseconds. A phone's own clock may be anything. */
export function serverNow(): number {
  return Date.now() + offset;
}

const useClock = create<number>(serverNow);

export function tickClock(): void {
  useClock.setState(serverNow(), true);
}

/** The server's time, for rendering: it moves every few seconds. */
export function useNow(): number {
  return useClock();
}

/** Something worked out from the server's time; it renders again only when that changes. */
export function useFromNow<T>(derive: (now: number) => T): T {
  return useClock(derive);
}

export function noteServerTime(serverTime: number): void {
  if (Number.isNaN(serverTime) || Math.abs(serverTime - serverNow()) < NOTABLE_DRIFT) return;
  offset = serverTime - Date.now();
  tickClock();
  void writeToDisk(diskKeys.clockOffset, offset);
}

/** Starts from the last known offset, so that ages are right when the app opens offline. */
export async function startClock(): Promise<void> {
  offset = (await readFromDisk(diskKeys.clockOffset, z.number())) ?? 0;
  tickClock();
  setInterval(tickClock, TICK);
}
