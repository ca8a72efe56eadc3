import type { Category, City, LatLng } from '@crowd/core';
import { GEOGRAPHY, type Area } from '../geography';
import { append } from '../multimap';
import { compareText, squash, wordsOf } from '../text';
import { matchWords } from './match-words';
import { TermIndex } from './term-index';

const MAX_NAMES = 30;
/** Room for every branch of the largest chain, since only the app knows which is nearest. */
const MAX_PLACES = 400;
const MAX_AREAS = 5;
/** Further words cost time and add nothing. */
const MAX_QUERY_WORDS = 8;
/** A word found in the name beats the same word found in the area, branch or category. */
const BESIDE_THE_NAME = 1;
/** Typing a whole name puts it ahead of longer names that hold it. */
const WHOLE_NAME_BONUS = 3;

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
  /** Best first. Branches that match equally share a rank. */
  places: { place: Place; rank: number }[];
  areas: ({ name: string } & LatLng)[];
}

/** Places that share a name, an area or a category are indexed once, as a group. */
interface Group<Place> {
  places: Place[];
  surcharge: number;
}

interface Indexed<Place> {
  place: Place;
  squashedName: string;
  squashedNames: string[];
}

/** One city's places, searchable by name, other name, area, branch and category. */
export class PlaceSearch<Place extends Searchable> {
  private readonly groups = new TermIndex<Group<Indexed<Place>>>();
  private readonly areas = new TermIndex<Area>();
  /** The names that a place with a confirmed pin bears; they are the better known. */
  private readonly confirmedNames = new Set<string>();

  constructor(city: City, places: Place[]) {
    const byName = new Map<string, Indexed<Place>[]>();
    const byContext = new Map<string, Indexed<Place>[]>();
    const gazetteer = new Map(GEOGRAPHY[city].areas.map((area) => [area.name, area]));
    for (const place of places) {
      const names = [place.name, ...place.otherNames];
      const squashedNames = names.map(squash);
      const indexed = { place, squashedName: squashedNames[0] ?? '', squashedNames };
      if (place.pinConfirmed) this.confirmedNames.add(indexed.squashedName);
      for (const name of names) append(byName, name, indexed);
      const spellings = gazetteer.get(place.area)?.otherNames ?? [];
      const context = [
        place.area,
        ...spellings,
        place.branch ?? '',
        CATEGORY_WORDS[place.category],
      ];
      for (const text of context) append(byContext, text, indexed);
    }
    for (const [name, named] of byName)
      this.groups.addPhrase(wordsOf(name), { places: named, surcharge: 0 });
    for (const [text, there] of byContext)
      this.groups.addPhrase(wordsOf(text), { places: there, surcharge: BESIDE_THE_NAME });
    for (const area of gazetteer.values()) {
      for (const name of [area.name, ...area.otherNames]) this.areas.addPhrase(wordsOf(name), area);
    }
  }

  search(query: string): SearchResult<Place> {
    const words = wordsOf(query).slice(0, MAX_QUERY_WORDS);
    return { places: this.findPlaces(words), areas: this.findAreas(words) };
  }

  private findPlaces(words: string[]): SearchResult<Place>['places'] {
    const matches = [...matchWords(words, (typed) => this.placesFor(typed))];
    const whole = matches.filter(([, match]) => match.isWhole);
    const typed = words.join('');
    const tiers = new Map<string, { cost: number; name: string; places: Place[] }>();
    for (const [{ place, squashedName: name, squashedNames }, match] of whole.length > 0
      ? whole
      : matches) {
      const cost = match.cost - (squashedNames.includes(typed) ? WHOLE_NAME_BONUS : 0);
      const tier = tiers.get(`${cost} ${name}`);
      if (tier) tier.places.push(place);
      else tiers.set(`${cost} ${name}`, { cost, name, places: [place] });
    }
    const isConfirmed = (name: string): number => Number(this.confirmedNames.has(name));
    return [...tiers.values()]
      .sort(
        (a, b) =>
          a.cost - b.cost ||
          isConfirmed(b.name) - isConfirmed(a.name) ||
          b.places.length - a.places.length ||
          a.name.length - b.name.length ||
          compareText(a.name, b.name),
      )
      .slice(0, MAX_NAMES)
      .flatMap(({ places }, rank) => places.map((place) => ({ place, rank })))
      .slice(0, MAX_PLACES);
  }

  private placesFor(typed: string): Map<Indexed<Place>, number> {
    const costs = new Map<Indexed<Place>, number>();
    for (const [{ places, surcharge }, match] of this.groups.find(typed)) {
      const cost = match + surcharge;
      for (const place of places) if (cost < (costs.get(place) ?? Infinity)) costs.set(place, cost);
    }
    return costs;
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
