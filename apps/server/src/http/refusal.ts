import type { RefusalCode } from '@crowd/core';

/** Throw it to answer with the code's status. Inside a transaction it also undoes the work. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly retryAt?: number,
  ) {
    super(message);
  }
}

export function notFound(thing: string): Refusal {
  return new Refusal('not_found', `That ${thing} was not found.`);
}
