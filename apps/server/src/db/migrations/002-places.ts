export default [
  // Imports write source_*, moderators write fixed_* and status, and everything reads the result.
  `create table places (
    id text primary key,
    city text not null,
    category text not null,
    status text not null default 'active' check (status in ('active', 'removed')),
    source_id text,
    source_name text not null,
    source_area text not null,
    source_lat double precision not null,
    source_lng double precision not null,
    source_pin_confirmed boolean not null default true,
    other_names text[] not null default '{}',
    branch text,
    floor text,
    hours jsonb,

    fixed_name text,
    fixed_area text,
    fixed_lat double precision,
    fixed_lng double precision,

    name text not null generated always as (coalesce(fixed_name, source_name)) stored,
    area text not null generated always as (coalesce(fixed_area, source_area)) stored,
    lat double precision not null generated always as (coalesce(fixed_lat, source_lat)) stored,
    lng double precision not null generated always as (coalesce(fixed_lng, source_lng)) stored,
    pin_confirmed boolean not null
      generated always as (source_pin_confirmed or fixed_lat is not null) stored,

    version integer not null default 0,
    level text not null default 'unknown',
    median_count double precision,
    last_count integer,
    last_count_at timestamptz,
    learned_capacity integer,
    next_change_at timestamptz
  )`,
  `create index places_by_city on places (city)`,
  `create index places_with_a_level on places (city, category, lat) where level <> 'unknown'`,
  `create index places_by_next_change on places (next_change_at) where next_change_at is not null`,

  `create table place_records (
    key text primary key,
    place_id text not null references places on delete cascade,
    record jsonb not null
  )`,
  `create index place_records_by_place on place_records (place_id)`,
  `create table loaded_catalogue (fingerprint text not null)`,
];
