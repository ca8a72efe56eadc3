import { submitScan, type ScanResult } from '@crowd/core';
import { request } from '@/api/client';
import { isPassing, isRefusal, messageOf } from '@/api/errors';
import { cacheKeys } from '@/constants/cache-keys';
import { PositionError } from '@/lib/position-problems';
import type { SendFailure } from '@/lib/scan/flow';
import { freshPosition } from '@/stores/position';
import { cache } from './cache';
import { applyLevelToPage } from './place';

/**
 * Sends a count with a fresh position, and nothing else. `visitKey` stays the same while Scan is
 * open, so sending the same count again is a retry, which earns nothing twice.
 */
export async function sendScan(id: string, count: number, visitKey: string): Promise<ScanResult> {
  const { lat, lng } = await freshPosition();
  try {
    const result = await request(submitScan, {
      params: { id },
      headers: { 'idempotency-key': `${visitKey}-${count}` },
      body: { count, lat, lng },
    });
    void applyLevelToPage(result.place);
    return result;
  } finally {
    // XP, badges and boards follow a scan, and any outcome can change each place's limits.
    void cache.invalidateQueries({ queryKey: cacheKeys.me });
    void cache.invalidateQueries({ queryKey: cacheKeys.places });
  }
}

export function failureOf(error: unknown): SendFailure {
  if (error instanceof PositionError) return { code: error.problem, message: error.message };
  if (isPassing(error)) {
    const message = 'The server didn’t answer. Your count is still here: send it again.';
    return { code: 'unanswered', message };
  }
  return { code: isRefusal(error) ? error.code : 'unknown', message: messageOf(error) };
}
