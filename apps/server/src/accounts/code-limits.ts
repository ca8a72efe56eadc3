import { HOUR, MINUTE } from '@crowd/core';

export const CODE_LIFETIME = 10 * MINUTE;
/** Sends and wrong tries add up per address for this long, so a resend buys no new guesses. */
export const CODE_LIMITS_WINDOW = HOUR;
export const MAX_SENDS = 5;
export const MAX_WRONG_TRIES = 5;
