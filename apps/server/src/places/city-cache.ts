import type { City } from '@crowd/core';
import type { Bus } from '../realtime/bus';

interface Source<T> {
  load(city: City): Promise<T>;
  /** Brings one place up to date, which spares a whole city's load after a fix. */
  reloadPlace(kept: T, placeId: string): Promise<void>;
}

/** Something made from a city's places: built on first use, and kept in step by the bus. */
export class CityCache<T> {
  private readonly kept = new Map<City, Promise<T>>();

  constructor(
    bus: Bus,
    private readonly source: Source<T>,
  ) {
    bus.subscribe((message) => {
      if (message.kind === 'missed') this.kept.clear();
      if (message.kind !== 'city' || message.event.type !== 'places.changed') return;
      const { event, onlyPlaceId } = message;
      if (onlyPlaceId) this.amend(event.city, (kept) => source.reloadPlace(kept, onlyPlaceId));
      else this.kept.delete(event.city);
    });
  }

  of(city: City): Promise<T> {
    return this.kept.get(city) ?? this.keep(city, this.source.load(city));
  }

  /** Queues behind a load under way, which may have read the city before the change. */
  amend(city: City, change: (kept: T) => void | Promise<void>): void {
    const amended = this.kept.get(city)?.then(async (kept) => {
      await change(kept);
      return kept;
    });
    if (amended) void this.keep(city, amended);
  }

  private keep(city: City, value: Promise<T>): Promise<T> {
    this.kept.set(city, value);
    value.catch(() => this.kept.delete(city));
    return value;
  }
}
