import { GENERIC_WORDS } from '../clean/names';
import { wordSet } from '../text';

const FILLERS = wordSet('the a and n in at near of');
/** What it costs to leave a typed word unmatched: "toit brewery" still finds Toit. */
const UNMATCHED = { filler: 1, generic: 5, other: 14 };
/** How many typed words may be one word of a name: "road house", "anti social". */
const MAX_JOINED = 3;
/** Typed words are joined only to mend spacing, so a slip in the result counts for more. */
const JOINED_SURCHARGE = 1;

export interface WordMatch {
  cost: number;
  /** False if a telling word is left unmatched. */
  isWhole: boolean;
}

/** The items that one typed word could mean, and the cost of each. A Map will do. */
export interface Found<Item> {
  /** How many `keys` gives. */
  size: number;
  keys(): Iterable<Item>;
  get(item: Item): number | undefined;
}

const isTelling = (word: string): boolean => !GENERIC_WORDS.has(word) && !FILLERS.has(word);

/** One typed word, or a few joined, and what it could mean. */
interface Span<Item> {
  from: number;
  to: number;
  telling: boolean;
  found: Found<Item>;
}

/**
 * Scores the items that account for the typed words. If none accounts for all the telling ones,
 * one of those may stay unmatched, provided that another matched.
 */
export function matchWords<Item>(
  words: string[],
  find: (typed: string) => Found<Item>,
): Map<Item, WordMatch> {
  const spans = words.flatMap((_, from) =>
    words.slice(from, from + MAX_JOINED).map((_word, extra) => {
      const joined = words.slice(from, from + extra + 1);
      return {
        from,
        to: from + extra + 1,
        telling: joined.some(isTelling),
        found: find(joined.join('')),
      };
    }),
  );
  // A whole match accounts for every telling word, so the rarest one's items are all there is to try.
  const sizeOf = (some: Span<Item>[]): number =>
    some.reduce((sum, { found }) => sum + found.size, 0);
  const [rarest] = words
    .flatMap((word, at) =>
      isTelling(word) ? [spans.filter(({ from, to }) => from <= at && at < to)] : [],
    )
    .sort((a, b) => sizeOf(a) - sizeOf(b));
  const matches = score(words, spans, rarest ?? spans);
  if (!rarest || [...matches.values()].some(({ isWhole }) => isWhole)) return matches;
  return score(
    words,
    spans,
    spans.filter(({ telling }) => telling),
  );
}

function score<Item>(
  words: string[],
  spans: Span<Item>[],
  sources: Span<Item>[],
): Map<Item, WordMatch> {
  const candidates = new Set<Item>();
  for (const { found } of sources) for (const item of found.keys()) candidates.add(item);

  const skips = words.map((word) =>
    FILLERS.has(word) ? UNMATCHED.filler : isTelling(word) ? UNMATCHED.other : UNMATCHED.generic,
  );
  const matches = new Map<Item, WordMatch>();
  // The cheapest way to account for the first so many words, and how many telling ones it skips.
  const costs = new Float64Array(words.length + 1);
  const lacking = new Uint8Array(words.length + 1);
  for (const item of candidates) {
    for (let to = 1; to < costs.length; to++) costs[to] = Infinity;
    for (const { from, to, found } of spans) {
      const skip = to === from + 1 ? (skips[from] ?? 0) : Infinity;
      const match = (found.get(item) ?? Infinity) + (to - from - 1) * JOINED_SURCHARGE;
      const cost = (costs[from] ?? 0) + Math.min(skip, match);
      if (cost >= (costs[to] ?? 0)) continue;
      costs[to] = cost;
      lacking[to] = (lacking[from] ?? 0) + Number(skip < match && skip === UNMATCHED.other);
    }
    const lacks = lacking[words.length] ?? 0;
    if (lacks <= 1) matches.set(item, { cost: costs[words.length] ?? 0, isWhole: lacks === 0 });
  }
  return matches;
}
