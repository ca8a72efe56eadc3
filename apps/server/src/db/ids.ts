import { randomBytes } from 'node:crypto';

/** 80 random bits as 16 lower-case letters and digits. */
export function newId(): string {
  return BigInt(`0x${randomBytes(10).toString('hex')}`)
    .toString(36)
    .padStart(16, '0');
}
