import {
  expireLevel,
  freshnessOfPlace,
  LEVEL_LIFETIME,
  levelFor,
  withLevel,
  type Place,
  type PlacePage,
  type PlaceSummary,
} from '@crowd/core';

/** A place page with the server's time of fetching. */
export type DatedPlacePage = PlacePage & { asOf: number };

/** What can honestly be said of a place now, from copies of it that may have aged. */
export interface PlaceNow extends Pick<PlacePage, 'advice' | 'bestTime' | 'quieterNearby'> {
  /** Only the summary's fields until the page has loaded. */
  place: PlaceSummary & Partial<Place>;
  faded: boolean;
  /** Null when it no longer describes the level shown. */
  evidence: PlacePage['evidence'] | null;
}

function aged(stored: PlaceNow['place'], now: number): PlaceNow['place'] {
  const { lastCount, capacityEstimate, level } = stored;
  const standsAlone = level !== 'unknown' && freshnessOfPlace(stored, now) === 'faded';
  if (!standsAlone || lastCount === null || !capacityEstimate) return expireLevel(stored, now);
  return { ...stored, medianCount: lastCount, level: levelFor(lastCount, capacityEstimate) };
}

export function placeNow(
  page: DatedPlacePage | undefined,
  listed: PlaceSummary | undefined,
  now: number,
): PlaceNow | null {
  const stored = page && listed ? withLevel(page.place, listed) : (page?.place ?? listed);
  if (!stored) return null;
  const place = aged(stored, now);
  const faded = place.level !== 'unknown' && freshnessOfPlace(place, now) === 'faded';

  const recent = page && now - page.asOf < LEVEL_LIFETIME ? page : undefined;
  const current = recent?.place.medianCount === place.medianCount ? recent : undefined;
  const isBusy = place.level === 'filling' || place.level === 'packed';
  return {
    place,
    faded,
    evidence: current ? { ...current.evidence, ...(faded && { counts: 1 }) } : null,
    advice: current?.advice ?? null,
    bestTime: recent?.bestTime ?? null,
    quieterNearby: (isBusy && recent ? recent.quieterNearby : []).filter(
      (other) => freshnessOfPlace(other, now) === 'live',
    ),
  };
}
