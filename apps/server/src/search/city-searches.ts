import { PlaceSearch, type Searchable } from '@crowd/venues';
import type { Db } from '../db/open';
import { CityCache } from '../places/city-cache';
import type { Bus } from '../realtime/bus';

export type CitySearches = CityCache<PlaceSearch<Searchable>>;

/** Each city's search index. */
export function createCitySearches(db: Db, bus: Bus): CitySearches {
  const active = db
    .selectFrom('places')
    .select(['id', 'name', 'otherNames', 'category', 'area', 'branch', 'pinConfirmed'])
    .where('status', '=', 'active');

  return new CityCache<PlaceSearch<Searchable>>(bus, {
    load: async (city) =>
      PlaceSearch.build(city, await active.where('city', '=', city).orderBy('id').execute()),
    async reloadPlace(search, id) {
      search.replace(id, await active.where('id', '=', id).executeTakeFirst());
    },
  });
}
