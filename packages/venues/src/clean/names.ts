import type { City } from '@crowd/core';
import { withoutAreaNames } from '../area-names';
import { anyPhrase, fold, squash, wordSet, wordsOf } from '../text';
import { findChain } from './chains';

/** Longer text is a description, not a name. */
const MAX_NAME_LENGTH = 80;
/** Raw text is cut here before any pattern sees it. */
const MAX_RAW_LENGTH = 300;
const MAX_OTHER_NAMES = 8;
/** A longer part after a dash or in brackets is a slogan or a remark. */
const MAX_TAIL_WORDS = 4;

/** Words that say what kind of place it is, and so cannot tell one place from another. */
export const GENERIC_WORDS = wordSet(`
  the a and n of at by cafe cafes caffe kafe coffee tea chai shop house bar bars pub pubs restaurant
  restaurants resturant restarant rest restro resto restobar restrobar lounge kitchen bistro grill
  family dining hotel club clubs night nightclub gym gyms fitness centre center studio brewery
  brewpub taproom roasters co company new rooftop
`);
const PLACEHOLDERS =
  /^(unnamed|unknown|no name|noname|none|null|n a|na|test|yes|no|tbd|not? sure|nor sure|internet|public gym|open gym|(cafe|bar|pub|gym|restaurant)s \d+)$/;
const ONLY_ITS_KIND =
  /^(the |a )?((cafe|coffee|tea|chai|bar|pub|restaurant|rest|gym|fitness|night|club|nightclub|lounge|shop|centre|center|family|and|n)s?( |$))+$/;

/** "Cvsv", but not initials such as "NJAC". */
const KEYBOARD_NOISE = /^[B-DF-HJ-NP-TV-XZ][b-df-hj-np-tv-xz]{3,}$/;

// A joiner stays after a letter, since Indian scripts spell with it.
const INVISIBLE =
  /(?!(?<=[\p{L}\p{M}])[\u200c\u200d])[\p{Cf}\p{Cs}\p{Co}]|\p{Extended_Pictographic}|\ufe0f/gu;
const LATIN = /\p{Script=Latin}/u;
/** Scripts that a name on a sign in these cities is not written in. */
const FOREIGN_WORD =
  /\S*[\p{Script=Cyrillic}\p{Script=Han}\p{Script=Hebrew}\p{Script=Hangul}]\S*/gu;
const ADVERT = anyPhrase(`best, top, near me, nice, good, great, cheap, clean, tasty, formerly,
  indias first, (cafe|bar|restaurant|gym) in, multi cuisine, pure veg, only`);
const BREAK = /( ?\| ?| [-–—:•] ?|- | ?\(|(?<=\p{Ll}{3})\. )/u;

/** One line of printable text. */
export function tidy(text: string): string {
  const visible = text.slice(0, MAX_RAW_LENGTH).normalize('NFC').replace(INVISIBLE, '');
  return visible.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export interface CleanName {
  name: string;
  branch: string | null;
  otherNames: string[];
}

/** The name to show, in Latin letters where the source has that; null if none names anything. */
export function cleanNames(city: City, raw: string[]): CleanName | null {
  const names = raw
    .map((name) => withoutAddress(city, cleanName(name)))
    .filter((name) => namesSomething(name) && !isOnlyAnAddress(city, name));
  // If a Latin name names nothing, neither does its translation.
  const fallback = LATIN.test(raw[0] ?? '') ? undefined : names[0];
  const main = names.find((name) => LATIN.test(name)) ?? fallback;
  if (!main) return null;
  const { chain, rest } = findChain(main) ?? {};
  const name = chain?.name ?? main;
  const others = names.filter((other) => !chain || findChain(other)?.chain !== chain);
  const otherNames = distinctNames(name, [...(chain?.otherNames ?? []), ...others]);
  return { name, branch: rest && !isOnlyAnAddress(city, rest) ? rest : null, otherNames };
}

/** The candidates that differ from `name` and each other by more than spelling marks and spaces. */
export function distinctNames(name: string, candidates: string[]): string[] {
  const seen = new Set([squash(name)]);
  const isNew = (other: string): boolean => seen.size < seen.add(squash(other)).size;
  return candidates.filter(isNew).slice(0, MAX_OTHER_NAMES);
}

function cleanName(raw: string): string {
  const name = withoutAdverts(tidy(tidy(raw).replace(FOREIGN_WORD, '')))
    .replace(/ ?\| ?/g, ', ')
    .replace(/ ,/g, ',')
    .replace(/,(?=\p{L})/gu, ', ')
    .replace(/\(\s*\)|^[\s,;:.–-]+|[\s,;:/–-]+$|\.{2,}$/g, '')
    .trim();
  return withUsualCase(name.replace(/^"([^"]*)"$/, '$1'));
}

/** "Buddy's - Best Cafe in Thane" and "LaVeda. Nice rooftop" end where the praise begins. */
function withoutAdverts(name: string): string {
  const parts = name.split(BREAK);
  const advert = parts.findIndex(
    (part, index) =>
      index > 0 && (ADVERT.test(fold(part)) || wordsOf(part).length > MAX_TAIL_WORDS),
  );
  return advert < 0 ? name : parts.slice(0, advert - 1).join('');
}

/** Every row shows its area, so "Rude Lounge - Bandra, Mumbai" is just "Rude Lounge". */
function withoutAddress(city: City, name: string): string {
  const tails = [...name.matchAll(/,| ?- | \(/g)].map(({ index }) => index);
  return name.slice(
    0,
    tails.find((at) => isOnlyAnAddress(city, name.slice(at))),
  );
}

function isOnlyAnAddress(city: City, text: string): boolean {
  return withoutAreaNames(city, fold(text)) === '';
}

/** Mixed case is the owner's choice. Short words in capitals are likely initials. */
function withUsualCase(name: string): string {
  const capitalise = (word: string): string =>
    word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
  if (name === name.toLowerCase()) {
    return name.replace(/(?<=^| )(?!(?<= )(?:and|of|the|by|n) )\p{Ll}+/gu, capitalise);
  }
  if (name !== name.toUpperCase() || !name.includes(' ')) return name;
  return name.replace(/[\p{Lu}'’]+/gu, (word) =>
    word.length > 3 || GENERIC_WORDS.has(word.toLowerCase()) ? capitalise(word) : word,
  );
}

function namesSomething(name: string): boolean {
  const folded = fold(name);
  if (name.length > MAX_NAME_LENGTH || PLACEHOLDERS.test(folded)) return false;
  // "145" and "1522" are well-known bars; "8" and a phone number are not names.
  if (/^\d+$/.test(folded)) return folded.length === 3 || folded.length === 4;
  if (KEYBOARD_NOISE.test(name)) return false;
  return squash(name).length > 1 && !ONLY_ITS_KIND.test(folded);
}
