import type { City } from '@crowd/core';
import { distance as editDistance } from 'fastest-levenshtein';
import { withoutAreaNames } from '../area-names';
import { findChain } from '../clean/chains';
import { GENERIC_WORDS } from '../clean/names';
import { digitsOf, fold, squash } from '../text';

/** A name reduced to what tells it from others. */
export interface Signature {
  /** The distinctive words: "The Leopold Café & Bar, Colaba" has only "leopold". */
  words: string[];
  core: string;
  /** Every word, squashed. */
  whole: string;
  isChain: boolean;
}

/** One slip in a shorter name makes another name: "Mocha" and "Macha". */
const LETTERS_PER_SLIP = { close: 6, faint: 3 };
const MAX_SLIPS = 2;
/** A shorter name inside a longer one may be chance: "Sai" in "Sai Leela". */
const MIN_CONTAINED_LETTERS = 4;

export function signatureOf(city: City, name: string): Signature {
  const chain = findChain(name)?.chain;
  if (chain) {
    const core = squash(chain.name);
    return { words: [core], core, whole: core, isChain: true };
  }
  const folded = unglued(fold(name));
  const distinctive = (text: string): string[] =>
    text.split(' ').filter((word) => word && !GENERIC_WORDS.has(word));
  const choices = [distinctive(withoutAreaNames(city, folded)), distinctive(folded)];
  const words = choices.find((choice) => choice.length > 0) ?? folded.split(' ');
  const whole = folded.replace(/^the | and | /g, '');
  // "Tito's" and "Tito" are one name.
  return { words, core: words.join('').replace(/(?<=...)s$/, ''), whole, isChain: false };
}

/** Names taken from social media handles have lost their spaces: "thelibrarycafe". */
function unglued(folded: string): string {
  const parts = /^(the)?(cafe)?(\w{4,}?)(cafe|coffee|restobar|lounge)?$/.exec(folded);
  return parts?.[2] || parts?.[4] ? parts.slice(1).filter(Boolean).join(' ') : folded;
}

/**
 * - identical: the same words.
 * - same: the same but for words such as "Cafe", or the area.
 * - close: a slip apart, or one name inside the other.
 * - faint: the same by a loose spelling, or a very short name that starts the other.
 */
export type Likeness = 'identical' | 'same' | 'close' | 'faint';

export function likenessOf(a: Signature, b: Signature): Likeness | null {
  if (a.whole === b.whole) return 'identical';
  if (a.core === b.core) return 'same';
  if (a.isChain || b.isChain) return null;
  const [shorter, longer] = a.core.length <= b.core.length ? [a, b] : [b, a];
  if (startsOrEnds(longer, shorter))
    return shorter.core.length < MIN_CONTAINED_LETTERS ? 'faint' : 'close';
  const letters = longer.core.length;
  if (letters - shorter.core.length > MAX_SLIPS) return null;
  const slips = editDistance(a.core, b.core);
  if (slips > MAX_SLIPS || digitsOf(a.core) !== digitsOf(b.core)) return null;
  if (slips * LETTERS_PER_SLIP.close <= letters) return 'close';
  return slips * LETTERS_PER_SLIP.faint <= letters ? 'faint' : null;
}

function startsOrEnds(longer: Signature, { core }: Signature): boolean {
  if (!longer.core.includes(core)) return false;
  const isCore = (words: string[]): boolean => [core, `${core}s`].includes(words.join(''));
  const { words } = longer;
  return words.some((_, cut) => isCore(words.slice(0, cut)) || isCore(words.slice(cut)));
}
