export default [
  `alter table users add push_token text`,

  `create table friendships (
    user_a text not null references users on delete cascade,
    user_b text not null references users on delete cascade,
    status text not null check (status in ('pending', 'accepted')),
    requested_by text not null,
    primary key (user_a, user_b),
    check (user_a collate "C" < user_b and requested_by in (user_a, user_b))
  )`,
  `create index friendships_by_second_user on friendships (user_b)`,

  `create table blocks (
    blocker_id text not null references users on delete cascade,
    blocked_id text not null references users on delete cascade,
    primary key (blocker_id, blocked_id)
  )`,
  `create index blocks_by_blocked on blocks (blocked_id)`,

  `create table reports (
    id text primary key,
    reporter_id text not null references users on delete cascade,
    subject_id text not null references users on delete cascade,
    kind text not null check (kind in ('person', 'avatar')),
    note text,
    status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
    reviewer_id text references users on delete set null,
    reason text,
    created_at timestamptz not null
  )`,
  `create unique index one_pending_report on reports (reporter_id, subject_id, kind)
    where status = 'pending'`,
  `create index reports_to_review on reports (created_at) where status = 'pending'`,
  `create index reports_by_subject on reports (subject_id)`,

  `create table plans (
    id text primary key,
    owner_id text references users on delete set null,
    start_at timestamptz not null,
    version integer not null,
    done_at timestamptz,
    cancelled boolean not null,
    created_at timestamptz not null
  )`,
  `create index plans_by_start on plans (start_at)`,
  `create index plans_by_owner on plans (owner_id)`,

  `create table plan_places (
    plan_id text not null references plans on delete cascade,
    place_id text not null references places,
    position integer not null,
    primary key (plan_id, place_id)
  )`,
  `create index plan_places_by_place on plan_places (place_id)`,

  `create table plan_members (
    plan_id text not null references plans on delete cascade,
    user_id text not null references users on delete cascade,
    position integer not null,
    status text not null check (status in ('invited', 'going', 'arrived', 'left')),
    co_owner_rank integer,
    invited_by text references users on delete set null,
    arrived_at timestamptz,
    arrived_place_id text,
    seen_place_ids text[] not null,
    primary key (plan_id, user_id)
  )`,
  `create index plan_members_by_user on plan_members (user_id)`,
  `create index plan_members_by_inviter on plan_members (invited_by)`,

  // A row outlives its watch for a while, so that watching again does not restart the two hours.
  `create table watches (
    user_id text not null references users on delete cascade,
    place_id text not null references places,
    active boolean not null,
    last_notified_level text not null,
    last_notified_at timestamptz,
    created_at timestamptz not null,
    primary key (user_id, place_id)
  )`,
  `create index watches_by_place on watches (place_id) where active`,
  `create index ended_watches on watches (last_notified_at) where not active`,

  // Everyone who is told the same thing has the same id, so one event serves them all.
  `create table notifications (
    user_id text not null references users on delete cascade,
    id text not null,
    sequence bigint generated always as identity,
    kind text not null,
    title text not null,
    body text not null,
    plan_id text references plans on delete cascade,
    place_id text,
    about_user_id text references users on delete cascade,
    created_at timestamptz not null,
    read boolean not null,
    primary key (user_id, sequence)
  )`,
  `create index notifications_by_age on notifications (created_at)`,
  `create index notifications_by_plan on notifications (plan_id) where plan_id is not null`,
  `create index notifications_by_person_named on notifications (about_user_id)
    where about_user_id is not null`,
];
