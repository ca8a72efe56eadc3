import type { Category } from '@crowd/core';
import { wordSet, wordsOf } from '../text';

/**
 * What a source's category is worth.
 * - firm: the place is one unless its name says otherwise.
 * - loose: Overture files anything under it, so there the name must bear it out.
 * - maybe: it covers other things too, so in every source the name must bear it out.
 */
export interface Kind {
  /** Null for an eatery, which the name may show to be a café or a pub. */
  category: Category | null;
  trust: 'firm' | 'loose' | 'maybe';
}

const TABLE: [Category | null, Kind['trust'], string][] = [
  [
    'gym',
    'firm',
    'gym gymnasium fitness fitness_centre fitness_center fitness_club health_club boxing_gym crossfit',
  ],
  [
    'gym',
    'maybe',
    `sports_centre sports_center fitness_studio fitness_trainer stadium_arena arts_and_entertainment
    sports_and_fitness_instruction sport_or_fitness_facility health_and_wellness_club`,
  ],
  ['cafe', 'firm', 'coffee coffee_house coffeehouse coffeeshop coffee_roastery'],
  ['cafe', 'loose', 'cafe coffee_shop'],
  ['cafe', 'maybe', 'tea_room tea_house bakery'],
  [
    'pub',
    'firm',
    `irish_pub brewpub microbrewery taproom biergarten beer_garden beach_bar
    speakeasy
    restobar resto_bar shack beach_shack`,
  ],
  [
    'pub',
    'loose',
    `pub bar gastropub cocktail_bar lounge brewery beer_bar wine_bar sports_bar hotel_bar hookah_bar
    dive_bar whiskey_bar sake_bar tiki_bar gay_bar piano_bar champagne_bar`,
  ],
  ['pub', 'maybe', 'bar_and_grill_restaurant tapas_bar'],
  [
    'party',
    'firm',
    'party parties party_venue nightclub night_club club disco discotheque nightlife',
  ],
  ['party', 'loose', 'dance_club comedy_club'],
  ['party', 'maybe', 'music_venue karaoke karaoke_venue nightlife_venue jazz_and_blues'],
  [null, 'maybe', 'restaurant diner bistro eat_and_drink casual_eatery'],
];

const KINDS = new Map(
  TABLE.flatMap(([category, trust, names]) =>
    [...wordSet(names)].map((name): [string, Kind] => [name, { category, trust }]),
  ),
);

/** Takes OpenStreetMap's and Overture's names, and a person's: "Café", "Night club", "Bars". */
export function kindOf(text: string): Kind | undefined {
  const name = wordsOf(text.slice(0, 60)).join('_');
  const general = name.endsWith('_restaurant') ? 'restaurant' : name.replace(/s$/, '');
  return KINDS.get(name) ?? KINDS.get(general);
}
