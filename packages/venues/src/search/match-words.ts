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
  keys(): Iterable<Item>;
  get(item: Item): number | undefined;
}

const isTelling = (word: string): boolean => !GENERIC_WORDS.has(word) && !FILLERS.has(word);

/**
 * Scores the items that account for the typed words.
 * At most one telling word may stay unmatched, and only if another matched.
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
  const needsTelling = words.some(isTelling);
  const candidates = new Set<Item>();
  for (const { telling, found } of spans) {
    if (telling || !needsTelling) for (const item of found.keys()) candidates.add(item);
  }

  const skips = words.map((word) =>
    FILLERS.has(word) ? UNMATCHED.filler : isTelling(word) ? UNMATCHED.other : UNMATCHED.generic,
  );
  const matches = new Map<Item, WordMatch>();
  for (const item of candidates) {
    // The cheapest way to account for the first so many words, and how many telling ones it skips.
    const costs = [0, ...words.map(() => Infinity)];
    const lacking = costs.map(() => 0);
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
