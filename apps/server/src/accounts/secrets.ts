import { createHash, randomBytes, randomInt } from 'node:crypto';
import { CODE_DIGITS } from '@crowd/core';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function hashCode(email: string, code: string): string {
  return hashToken(`${email} ${code}`);
}
