import type { City } from '@crowd/core';
import { PlaceSearch, type Searchable } from '@crowd/venues';
import type { Db } from '../db/open';
import type { Bus } from '../realtime/bus';

type CitySearch = PlaceSearch<Searchable>;

/** Each city's search index, built on first use and dropped when its places change. */
export class CitySearches {
  private readonly searches = new Map<City, Promise<CitySearch>>();

  constructor(
    private readonly db: Db,
    bus: Bus,
  ) {
    bus.subscribe((message) => {
      if (message.kind === 'missed') this.searches.clear();
      if (message.kind === 'city' && message.event.type === 'places.changed') {
        this.searches.delete(message.event.city);
      }
    });
  }

  of(city: City): Promise<CitySearch> {
    let search = this.searches.get(city);
    if (!search) {
      this.searches.set(city, (search = this.build(city)));
      search.catch(() => this.searches.delete(city));
    }
    return search;
  }

  private async build(city: City): Promise<CitySearch> {
    const places = await this.db
      .selectFrom('places')
      .select(['id', 'name', 'otherNames', 'category', 'area', 'branch', 'pinConfirmed'])
      .where('city', '=', city)
      .where('status', '=', 'active')
      .orderBy('id')
      .execute();
    return PlaceSearch.build(city, places);
  }
}
