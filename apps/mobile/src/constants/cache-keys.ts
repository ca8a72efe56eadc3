import type { City } from '@crowd/core';

/** Every key of the query cache. */
export const cacheKeys = {
  me: ['me'],
  cityPlaces: (city: City) => ['city-places', city] as const,
  search: (city: City, text: string) => ['search', city, text] as const,
  places: ['place'],
  place: (id: string) => ['place', id] as const,
  friends: ['friends'],
  peopleSearch: (text: string) => ['people-search', text] as const,
  blocked: ['blocked'],
  plans: ['plans'],
  planList: ['plans', 'list'],
  plan: (id: string) => ['plans', 'open', id] as const,
  sharingAnsweredBy: ['sharing-answered-by'],
  watches: ['watches'],
  inbox: ['inbox'],
} as const;
