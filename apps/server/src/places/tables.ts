import type { Category, City, Level, Place, WeeklyHours } from '@crowd/core';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

export interface PlaceTables {
  places: {
    id: string;
    city: City;
    category: Category;
    status: Generated<Place['status']>;
    sourceId: string | null;
    sourceName: string;
    sourceArea: string;
    sourceLat: number;
    sourceLng: number;
    sourcePinConfirmed: Generated<boolean>;
    otherNames: Generated<string[]>;
    branch: string | null;
    floor: string | null;
    /** Written as JSON text. */
    hours: ColumnType<WeeklyHours | null, string | null | undefined, string | null>;

    fixedName: string | null;
    fixedArea: string | null;
    fixedLat: number | null;
    fixedLng: number | null;

    name: GeneratedAlways<string>;
    area: GeneratedAlways<string>;
    lat: GeneratedAlways<number>;
    lng: GeneratedAlways<number>;
    pinConfirmed: GeneratedAlways<boolean>;

    version: Generated<number>;
    level: Generated<Level>;
    medianCount: number | null;
    lastCount: number | null;
    lastCountAt: Date | null;
    learnedCapacity: number | null;
    /** When time alone next changes the level or the capacity. */
    nextChangeAt: Date | null;
  };
}
