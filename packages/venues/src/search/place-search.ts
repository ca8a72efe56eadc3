import { CITIES, type Category, type City, type LatLng } from '@crowd/core';
import { distance as editDistance } from 'fastest-levenshtein';
import { setImmediate } from 'node:timers/promises';
import { GEOGRAPHY, type Area } from '../geography';
import { compareText, squash, wordsOf } from '../text';
import { matchWords, type Found } from './match-words';
import { TermIndex } from './term-index';

const MAX_NAMES = 50;
/** Room for every branch of the largest chain, since only the app knows which is nearest. */
const MAX_PLACES = 400;
const MAX_AREAS = 5;
const PLACES_BETWEEN_PAUSES = 500;
/** Further words cost time and add nothing. */
const MAX_QUERY_WORDS = 8;
/** A word found in the name beats the same word found in the area, branch or category. */
const BESIDE_THE_NAME = 1;
/** Typing a whole name, even with a slip, puts it ahead of longer names that hold it. */
const WHOLE_NAME_BONUS = 4;

/** Anything shorter, one slip from a name, is as likely the start of another. */
const LETTERS_FOR_A_SLIP = 8;

const CATEGORY_WORDS: Record<Category, string> = {
  gym: 'gym gyms fitness',
  cafe: 'cafe cafes coffee',
  pub: 'pub pubs bar bars',
  party: 'party parties club clubs nightclub',
};

export interface Searchable {
  id: string;
  name: string;
  otherNames: string[];
  category: Category;
  area: string;
  branch: string | null;
  pinConfirmed: boolean;
}

export interface SearchResult<Place> {
  /** Best first. Places that match equally, such as branches, share a rank. */
  places: { place: Place; rank: number }[];
  areas: ({ name: string } & LatLng)[];
}

/** Places that share a name, an area or a category are indexed once, as a group. */
interface Group<Place> {
  places: Indexed<Place>[];
  surcharge: number;
}

interface Indexed<Place> {
  place: Place;
  groups: Group<Place>[];
  squashedName: string;
  squashedNames: string[];
}

/** One city's places, searchable by name, other name, area, branch and category. */
export class PlaceSearch<Place extends Searchable> {
  private readonly groups = new TermIndex<Group<Place>>();
  private readonly groupsByText = new Map<string, Group<Place>>();
  private readonly areas = new TermIndex<Area>();
  /** The names that a place with a confirmed pin bears; they are the better known. */
  private readonly confirmedNames = new Set<string>();
  private readonly byId = new Map<string, Indexed<Place>>();
  private readonly whereabouts = new Map<string, string[]>();

  /** Pauses now and then, since a large city takes long enough to hold up other requests. */
  static async build<Place extends Searchable>(
    city: City,
    places: Place[],
  ): Promise<PlaceSearch<Place>> {
    const search = new PlaceSearch<Place>();
    const { areas, otherNames: citySpellings } = GEOGRAPHY[city];
    for (const area of areas) {
      for (const name of [area.name, ...area.otherNames])
        search.areas.addPhrase(wordsOf(name), area);
      search.whereabouts.set(area.name, [...area.otherNames, CITIES[city].name, ...citySpellings]);
    }
    for (const [count, place] of places.entries()) {
      if (count % PLACES_BETWEEN_PAUSES === 0) await setImmediate();
      search.add(place);
    }
    return search;
  }

  search(query: string): SearchResult<Place> {
    const words = wordsOf(query).slice(0, MAX_QUERY_WORDS);
    return { places: this.findPlaces(words), areas: this.findAreas(words) };
  }

  /** With no `place`, takes it out. */
  replace(id: string, place: Place | undefined): void {
    const old = this.byId.get(id);
    for (const group of old?.groups ?? []) group.places = group.places.filter((one) => one !== old);
    this.byId.delete(id);
    if (place) this.add(place);
  }

  private add(place: Place): void {
    const names = [place.name, ...place.otherNames];
    const squashedNames = names.map(squash);
    const context = [
      place.area,
      ...(this.whereabouts.get(place.area) ?? []),
      place.branch ?? '',
      CATEGORY_WORDS[place.category],
    ];
    const groups = [
      ...names.map((name) => this.groupFor(name, 0)),
      ...context.map((text) => this.groupFor(text, BESIDE_THE_NAME)),
    ];
    const indexed = { place, groups, squashedName: squashedNames[0] ?? '', squashedNames };
    for (const group of groups) group.places.push(indexed);
    this.byId.set(place.id, indexed);
    if (place.pinConfirmed) this.confirmedNames.add(indexed.squashedName);
  }

  private groupFor(text: string, surcharge: number): Group<Place> {
    let group = this.groupsByText.get(surcharge + text);
    if (!group) {
      this.groupsByText.set(surcharge + text, (group = { places: [], surcharge }));
      this.groups.addPhrase(wordsOf(text), group);
    }
    return group;
  }

  private findPlaces(words: string[]): SearchResult<Place>['places'] {
    const matches = [...matchWords(words, (typed) => this.placesFor(typed))];
    const whole = matches.filter(([, match]) => match.isWhole);
    const typed = words.join('');
    const slips = typed.length >= LETTERS_FOR_A_SLIP ? 1 : 0;
    const isWholeName = (name: string): boolean =>
      Math.abs(name.length - typed.length) <= slips && editDistance(name, typed) <= slips;
    const scored: { cost: number; name: string; place: Place }[] = [];
    let dearest = -Infinity;
    for (const [{ place, squashedName: name, squashedNames }, match] of whole.length > 0
      ? whole
      : matches) {
      const cost = match.cost - (squashedNames.some(isWholeName) ? WHOLE_NAME_BONUS : 0);
      scored.push({ cost, name, place });
    }
    const tiers = new Map<string, { cost: number; name: string; places: Place[] }>();
    for (const { cost, name, place } of scored.sort((a, b) => a.cost - b.cost)) {
      // Once there are names enough, no dearer match can make the list.
      if (tiers.size >= MAX_NAMES && cost > dearest) break;
      dearest = cost;
      const tier = tiers.get(`${cost} ${name}`);
      if (tier) tier.places.push(place);
      else tiers.set(`${cost} ${name}`, { cost, name, places: [place] });
    }
    const isConfirmed = (name: string): number => Number(this.confirmedNames.has(name));
    const best = [...tiers.values()]
      .sort(
        (a, b) =>
          a.cost - b.cost ||
          isConfirmed(b.name) - isConfirmed(a.name) ||
          b.places.length - a.places.length ||
          a.name.length - b.name.length ||
          compareText(a.name, b.name),
      )
      .slice(0, MAX_NAMES);
    const costs = [...new Set(best.map(({ cost }) => cost))];
    return best
      .flatMap(({ cost, places }) => places.map((place) => ({ place, rank: costs.indexOf(cost) })))
      .slice(0, MAX_PLACES);
  }

  /** Lists places only on demand, since a word such as "cafe" matches most of the city. */
  private placesFor(typed: string): Found<Indexed<Place>> {
    const costs = this.groups.find(typed);
    const costIn = (group: Group<Place>): number =>
      (costs.get(group) ?? Infinity) + group.surcharge;
    return {
      size: [...costs.keys()].reduce((sum, { places }) => sum + places.length, 0),
      *keys() {
        for (const { places } of costs.keys()) yield* places;
      },
      get: ({ groups }) =>
        groups.reduce((least, group) => Math.min(least, costIn(group)), Infinity),
    };
  }

  private findAreas(words: string[]): SearchResult<Place>['areas'] {
    return [...matchWords(words, (typed) => this.areas.find(typed))]
      .filter(([, match]) => match.isWhole)
      .sort(
        ([a, first], [b, second]) =>
          first.cost - second.cost ||
          Number(b.isMain) - Number(a.isMain) ||
          a.name.length - b.name.length,
      )
      .slice(0, MAX_AREAS)
      .map(([{ name, centre }]) => ({ name, ...centre }));
  }
}
