import { HOUR } from '../time';
import type { Level } from './level';

/** The least time between two alerts to one person about one place. */
export const WATCH_PAUSE = 2 * HOUR;

interface WatchHistory {
  lastNotifiedLevel: Level;
  lastNotifiedAt: number | null;
}

export function isWatchedChange(before: Level, after: Level): boolean {
  return after !== before && (after === 'quiet' || after === 'packed');
}

/** Asked only when a fresh scan makes a watched change. One that it turns down is dropped. */
export function watchNotifies(watch: WatchHistory, level: Level, now: number): boolean {
  if (level === watch.lastNotifiedLevel) return false;
  return watch.lastNotifiedAt === null || now - watch.lastNotifiedAt >= WATCH_PAUSE;
}
