import {
  asListed,
  SECOND,
  withLevel,
  type City,
  type PlaceLevel,
  type PlaceSummary,
} from '@crowd/core';
import type { Clock } from '../clock';
import type { Db } from '../db/open';
import type { Bus } from '../realtime/bus';
import { CityCache } from './city-cache';
import { ListSnapshot } from './list-snapshot';
import { SUMMARY_COLUMNS, toPlaceSummary } from './place-views';

/** With time to spare for compressing, this keeps a reply at most 2 s behind. */
const MAX_SNAPSHOT_AGE = 1.5 * SECOND;
/** After a count, a city is rebuilt sooner the smaller it is: a ms of rest for so many places. */
const PLACES_PER_MILLISECOND = 4;

class CityList {
  private snapshot?: ListSnapshot;
  private builtAt = 0;
  private hasNewLevels = false;

  constructor(readonly places: Map<string, PlaceSummary>) {}

  applyLevel(level: PlaceLevel): void {
    const place = this.places.get(level.id);
    if (place) this.places.set(place.id, withLevel(place, level));
    this.hasNewLevels = true;
  }

  /** Shows in the very next reply, since apps have just been told to refetch. */
  replace(id: string, place: PlaceSummary | undefined): void {
    if (place) this.places.set(id, place);
    else this.places.delete(id);
    this.snapshot = undefined;
  }

  snapshotAt(now: number): ListSnapshot {
    const rest = Math.min(MAX_SNAPSHOT_AGE, this.places.size / PLACES_PER_MILLISECOND);
    const isBehind = this.hasNewLevels && performance.now() - this.builtAt >= rest;
    if (!this.snapshot || isBehind || Math.abs(now - this.snapshot.asOf) >= MAX_SNAPSHOT_AGE) {
      const places = Array.from(this.places.values(), (place) => asListed(place, now));
      this.snapshot = new ListSnapshot(places, now);
      this.builtAt = performance.now();
      this.hasNewLevels = false;
    }
    return this.snapshot;
  }
}

/** Each city's active places, read once and then kept current from the bus. */
export class CityLists {
  private readonly lists: CityCache<CityList>;

  constructor(
    db: Db,
    private readonly clock: Clock,
    bus: Bus,
  ) {
    const active = db.selectFrom('places').select(SUMMARY_COLUMNS).where('status', '=', 'active');
    // Neighbours share most of their text, so this order compresses well.
    const inOrder = active.orderBy('area').orderBy('category').orderBy('lat').orderBy('id');

    this.lists = new CityCache<CityList>(bus, {
      async load(city) {
        const rows = await inOrder.where('city', '=', city).execute();
        return new CityList(new Map(rows.map((row) => [row.id, toPlaceSummary(row, clock.now())])));
      },
      async reloadPlace(list, id) {
        const row = await active.where('id', '=', id).executeTakeFirst();
        list.replace(id, row && toPlaceSummary(row, clock.now()));
      },
    });
    bus.subscribe((message) => {
      if (message.kind !== 'city' || message.event.type !== 'place.level') return;
      const { city, place } = message.event;
      this.lists.amend(city, (list) => list.applyLevel(place));
    });
  }

  async snapshotOf(city: City): Promise<ListSnapshot> {
    return (await this.lists.of(city)).snapshotAt(this.clock.now());
  }

  /** By id. Pass a place through `expireLevel` before showing it. */
  async placesOf(city: City): Promise<ReadonlyMap<string, PlaceSummary>> {
    return (await this.lists.of(city)).places;
  }
}
