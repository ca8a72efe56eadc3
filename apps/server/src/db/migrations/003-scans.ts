export default [
  `create table scans (
    id text primary key,
    sequence bigint generated always as identity,
    place_id text not null references places,
    user_id text references users,
    count integer not null check (count between 0 and 500),
    lat double precision,
    lng double precision,
    created_at timestamptz not null,
    status text not null check (status in ('accepted', 'flagged', 'void')),
    needs_review boolean not null,
    xp integer not null,
    accepted_at timestamptz,
    idempotency_key text
  )`,
  `create index accepted_scans_by_place on scans (place_id, created_at, sequence)
    include (count, user_id) where status = 'accepted'`,
  `create index scans_by_user on scans (user_id, created_at)`,
  `create unique index one_scan_per_key on scans (user_id, idempotency_key)
    where idempotency_key is not null`,
  `create index scans_to_review on scans (created_at) where needs_review`,

  `create table hourly_profiles (
    place_id text not null references places,
    weekday smallint not null,
    hour smallint not null,
    avg_count double precision not null,
    samples integer not null,
    last_sample_at timestamptz not null,
    earlier jsonb,
    primary key (place_id, weekday, hour)
  )`,

  `create table user_badges (
    user_id text not null references users on delete cascade,
    badge_id text not null,
    scan_id text not null references scans,
    earned_at timestamptz not null,
    primary key (user_id, badge_id)
  )`,
];
