import { SECOND } from '@crowd/core';

const FIRST_WAIT = SECOND;
const LONGEST_WAIT = 30 * SECOND;

/**
 * How long to wait after so many earlier failures in a row. The wait doubles, and its upper half
 * is random so that a restarted server does not get every phone back at once.
 */
export function backoffDelay(failures: number, random: number = Math.random()): number {
  const ceiling = Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** failures);
  return (ceiling * (1 + random)) / 2;
}
