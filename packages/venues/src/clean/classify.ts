import type { Category } from '@crowd/core';
import type { Problem, SourceRow } from '../read/row';
import { fold } from '../text';
import { findChain } from './chains';
import { kindOf, type Kind } from './kinds';
import {
  COUNTER_CUISINES,
  EATERY,
  LICENSED,
  NEVER_A_VENUE,
  OTHER_TRADE,
  SHOWS,
} from './name-clues';

/** Which categories a name may turn a place into, in order of preference. */
const NEIGHBOURS: Record<Category | 'eatery', Category[]> = {
  gym: ['gym'],
  cafe: ['cafe', 'pub'],
  pub: ['pub', 'party', 'cafe'],
  party: ['party', 'pub'],
  eatery: ['pub', 'cafe'],
};

/** The category of a row with this cleaned name, or why it has none. */
export function classify(
  row: Pick<SourceRow, 'source' | 'kinds' | 'cuisine'>,
  name: string,
): Category | Problem {
  const kind = row.kinds.map(kindOf).find((known) => known !== undefined);
  const detail = row.kinds[0]?.trim() || 'no category';
  const chain = findChain(name)?.chain;
  if (chain && (kind || row.kinds.includes('fast_food'))) return chain.category;
  if (!kind) return { reason: 'other_kind', detail };

  const folded = fold(name);
  const never = NEVER_A_VENUE.exec(folded);
  if (never) return { reason: 'not_a_venue', detail: never[0].trim() };

  const isTrusted = kind.trust === 'firm' || (kind.trust === 'loose' && row.source !== 'overture');
  const shown = categoryShown(kind, folded);
  if (!isTrusted || !kind.category) {
    if (shown && !isEatery(kind, shown, folded)) return shown;
    return { reason: kind.category ? 'unsupported' : 'other_kind', detail };
  }
  // Whoever wrote a list chose its categories. A mapper's "cafe" is often just the nearest tag.
  if (row.source === 'list') return kind.category;
  if (kind.category === 'cafe' && shown === 'pub' && LICENSED.test(folded)) return shown;
  if (shown) return kind.category;
  const trade = otherTrade(kind.category, folded, row.cuisine);
  return trade ? { reason: 'not_a_venue', detail: trade } : kind.category;
}

function categoryShown(kind: Kind, folded: string): Category | undefined {
  return NEIGHBOURS[kind.category ?? 'eatery'].find((category) => SHOWS[category].test(folded));
}

/** A "cafe" may serve meals to a queue, and a family restaurant's bar may be one shelf. */
function isEatery(kind: Kind, shown: Category, folded: string): boolean {
  if (shown === 'cafe') return EATERY.test(folded);
  return kind.category === null && /\b(family|veg)\b/.test(folded);
}

function otherTrade(category: Category, folded: string, cuisine = ''): string | undefined {
  const isCounter = cuisine.split(';').every((served) => COUNTER_CUISINES.has(served));
  if (category === 'cafe' && isCounter) return cuisine;
  const trade = OTHER_TRADE.exec(folded)?.[0].trim();
  // Many a licensed bar calls itself a restaurant.
  return category === 'pub' && trade === 'restaurant' ? undefined : trade;
}
