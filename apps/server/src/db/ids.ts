import { randomInt } from 'node:crypto';

const eightCharacters = (): string =>
  randomInt(36 ** 8)
    .toString(36)
    .padStart(8, '0');

/** 82 random bits as 16 lower-case letters and digits. */
export function newId(): string {
  return eightCharacters() + eightCharacters();
}
