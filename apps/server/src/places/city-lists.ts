import {
  expireLevel,
  SECOND,
  withLevel,
  type City,
  type PlaceLevel,
  type PlaceSummary,
} from '@crowd/core';
import type { Clock } from '../clock';
import type { Db } from '../db/open';
import type { Bus } from '../realtime/bus';
import { ListSnapshot } from './list-snapshot';
import { SUMMARY_COLUMNS, toPlaceSummary } from './place-views';

/** With time to spare for compressing, this keeps a reply at most 2 s behind. */
const MAX_SNAPSHOT_AGE = 1.5 * SECOND;
/** After a change, a city is rebuilt sooner the smaller it is: a ms of rest for so many places. */
const PLACES_PER_MILLISECOND = 4;

class CityList {
  private snapshot?: ListSnapshot;
  private builtAt = 0;
  private changed = false;

  constructor(readonly places: Map<string, PlaceSummary>) {}

  apply(level: PlaceLevel): void {
    const place = this.places.get(level.id);
    if (place) this.places.set(place.id, withLevel(place, level));
    this.changed = true;
  }

  snapshotAt(now: number): ListSnapshot {
    const rest = Math.min(MAX_SNAPSHOT_AGE, this.places.size / PLACES_PER_MILLISECOND);
    const isBehind = this.changed && performance.now() - this.builtAt >= rest;
    if (!this.snapshot || isBehind || Math.abs(now - this.snapshot.asOf) >= MAX_SNAPSHOT_AGE) {
      const places = Array.from(this.places.values(), (place) => expireLevel(place, now));
      this.snapshot = new ListSnapshot(places, now);
      this.builtAt = performance.now();
      this.changed = false;
    }
    return this.snapshot;
  }
}

/** Each city's active places, read once and then kept current from the bus. */
export class CityLists {
  private readonly lists = new Map<City, Promise<CityList>>();

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    bus: Bus,
  ) {
    bus.subscribe((message) => {
      if (message.kind === 'missed') this.lists.clear();
      if (message.kind !== 'city') return;
      const { event } = message;
      if (event.type === 'places.changed') return void this.lists.delete(event.city);
      // Queued behind a load under way, which may have read the place before this change.
      this.lists.get(event.city)?.then(
        (list) => list.apply(event.place),
        () => {},
      );
    });
  }

  async snapshotOf(city: City): Promise<ListSnapshot> {
    return (await this.listOf(city)).snapshotAt(this.clock.now());
  }

  /** By id. Pass a place through `expireLevel` before showing it. */
  async placesOf(city: City): Promise<ReadonlyMap<string, PlaceSummary>> {
    return (await this.listOf(city)).places;
  }

  private listOf(city: City): Promise<CityList> {
    let list = this.lists.get(city);
    if (!list) {
      this.lists.set(city, (list = this.load(city)));
      list.catch(() => this.lists.delete(city));
    }
    return list;
  }

  private async load(city: City): Promise<CityList> {
    const rows = await this.db
      .selectFrom('places')
      .select(SUMMARY_COLUMNS)
      .where('city', '=', city)
      .where('status', '=', 'active')
      // Neighbours share most of their text, so this order compresses well.
      .orderBy('area')
      .orderBy('category')
      .orderBy('lat')
      .orderBy('id')
      .execute();
    const now = this.clock.now();
    return new CityList(new Map(rows.map((row) => [row.id, toPlaceSummary(row, now)])));
  }
}
