import type { RefusalBody, RefusalCode } from '@crowd/core';

/** The server said no, and why. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly retryAt?: string;

  constructor({ code, message, retryAt }: RefusalBody) {
    super(message);
    this.code = code;
    this.retryAt = retryAt;
  }
}

/** No answer came from our server, so the request may or may not have taken effect. */
export class Unreachable extends Error {
  constructor() {
    super('Can’t reach the server. Check your connection.');
  }
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}

/** Whether the same request could succeed a moment later. */
export function isPassing(error: unknown): boolean {
  return (
    error instanceof Unreachable || isRefusal(error, 'internal', 'unavailable', 'mail_unavailable')
  );
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong.';
}
