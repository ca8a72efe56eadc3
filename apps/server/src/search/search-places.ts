import { expireLevel, searchPlaces } from '@crowd/core';
import { route } from '../http/route';

export default route(searchPlaces, async ({ context, query: { city, q } }) => {
  const [search, summaries] = await Promise.all([
    context.citySearches.of(city),
    context.cityLists.placesOf(city),
  ]);
  const { places, areas } = search.search(q);
  const now = context.clock.now();
  return {
    places: places.flatMap(({ place: { id, otherNames }, rank }) => {
      const summary = summaries.get(id);
      return summary ? { ...expireLevel(summary, now), otherNames, rank } : [];
    }),
    areas,
  };
});
