import SearchableMap from 'minisearch/SearchableMap';
import { digitsOf } from '../text';

/** What each way of matching a term costs. Lower is better. */
const COST = { exact: 0, prefix: 2, slip: 3, slipInPrefix: 5 };
/** One slip is forgiven from this many letters, and two from twice as many. */
const LETTERS_PER_SLIP = 4;

/** Terms, each with the things that it names, found by whole word, beginning or near miss. */
export class TermIndex<Item> {
  private readonly terms = new SearchableMap<Set<Item>>();

  add(term: string, item: Item): void {
    this.terms.fetch(term, () => new Set()).add(item);
  }

  /** Adds each word and each run of words without its spaces, since people space names freely. */
  addPhrase(words: string[], item: Item): void {
    words.forEach((word, start) => {
      this.add(word, item);
      if (start + 1 < words.length) this.add(word + words[start + 1], item);
      if (start + 2 < words.length) this.add(words.slice(start).join(''), item);
    });
    // Someone who drops the spaces drops the "&" too.
    if (words.includes('and')) this.add(words.filter((word) => word !== 'and').join(''), item);
  }

  /** Each item that `typed` could mean, with the cost of its best match. */
  find(typed: string): Map<Item, number> {
    const found = new Map<Item, number>();
    const note = (items: Set<Item> | undefined, cost: number): void => {
      for (const item of items ?? [])
        if (cost < (found.get(item) ?? Infinity)) found.set(item, cost);
    };
    note(this.terms.get(typed), COST.exact);
    for (const items of this.terms.atPrefix(typed).values()) note(items, COST.prefix);
    // A slip in a number makes another number: "sector 29" is not "sector 28".
    if (/^\d+$/.test(typed)) return found;

    // A letter left out counts towards the length that was meant.
    const slips = Math.min(2, Math.floor((typed.length + 1) / LETTERS_PER_SLIP));
    for (const [term, [items, edits]] of slips ? this.terms.fuzzyGet(typed, slips) : []) {
      const isForgivable = Math.max(term.length, typed.length) >= edits * LETTERS_PER_SLIP;
      if (isForgivable && digitsOf(term) === digitsOf(typed)) note(items, edits * COST.slip);
    }
    for (const swapped of slips ? swapsOf(typed) : []) {
      note(this.terms.get(swapped), COST.slip);
      for (const items of this.terms.atPrefix(swapped).values()) note(items, COST.slipInPrefix);
    }
    return found;
  }
}

/** Two neighbouring letters in the wrong order are one slip, though two edits. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}
