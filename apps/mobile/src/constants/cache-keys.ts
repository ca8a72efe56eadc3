import type { BoardPeriod, City } from '@crowd/core';

/** Every key of the query cache. */
export const cacheKeys = {
  me: ['me'],
  // Under `me`, so that whatever changes the account refreshes them too.
  badges: ['me', 'badges'],
  boards: ['me', 'board'],
  board: (city: City, period: BoardPeriod, cutOff: number) =>
    ['me', 'board', city, period, cutOff] as const,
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
  ownFixes: ['own-fixes'],
  moderation: ['moderation'],
  placeCounts: (id: string) => ['moderation', 'counts', id] as const,
} as const;
