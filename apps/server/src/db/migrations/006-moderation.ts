export default [
  `alter table users add suspended_at timestamptz`,
  `create index users_to_purge on users (deletion_requested_at)
    where deletion_requested_at is not null`,

  `create table place_fixes (
    id text primary key,
    place_id text references places,
    user_id text not null references users on delete cascade,
    type text not null check (type in ('name', 'area', 'position', 'not_real', 'new_place')),
    proposed jsonb not null,
    note text,
    status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
    reviewer_id text references users on delete set null,
    reason text,
    created_at timestamptz not null
  )`,
  `create index fixes_by_user on place_fixes (user_id, created_at)`,
  `create index fixes_by_place on place_fixes (place_id)`,
  `create index fixes_by_reviewer on place_fixes (reviewer_id)`,
  `create index places_by_latitude on places (lat)`,
  `create index fixes_to_review on place_fixes (created_at) where status = 'pending'`,

  // An approved scan can still be voided, so a scan has at most one of each decision.
  `create table scan_reviews (
    scan_id text not null references scans,
    decision text not null check (decision in ('approve', 'reject')),
    reviewer_id text references users on delete set null,
    reason text not null,
    reviewed_at timestamptz not null,
    primary key (scan_id, decision)
  )`,
  `create index scan_reviews_by_reviewer on scan_reviews (reviewer_id)`,
  `create index scans_by_place on scans (place_id, created_at, sequence)`,
];
