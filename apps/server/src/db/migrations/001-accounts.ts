export default [
  `create table users (
    id text primary key,
    email text not null,
    handle text not null,
    display_name text not null,
    birth_date date not null,
    city text not null,
    role text not null default 'user' check (role in ('user', 'moderator')),
    xp integer not null default 0 check (xp >= 0),
    free_until timestamptz,
    share_location boolean not null default false,
    notifications_on boolean not null default true,
    hidden_from_board boolean not null default false,
    avatar_pixels text not null,
    avatar_accessories text[] not null default '{}',
    avatar_updated_at timestamptz not null,
    created_at timestamptz not null,
    deletion_requested_at timestamptz
  )`,
  `create unique index one_account_per_email on users (email) where deletion_requested_at is null`,
  `create unique index one_account_per_handle on users (handle text_pattern_ops)
    where deletion_requested_at is null`,
  `create index users_by_email on users (email)`,

  `create table sign_in_codes (
    email text primary key,
    code_hash text,
    code_expires_at timestamptz,
    sends integer not null,
    wrong_tries integer not null default 0,
    limits_reset_at timestamptz not null
  )`,

  `create table sessions (
    token_hash text primary key,
    email text not null,
    user_id text references users on delete cascade,
    expires_at timestamptz not null
  )`,
  `create index sessions_by_email on sessions (email)`,
  `create index sessions_by_user on sessions (user_id)`,
  `create index sessions_by_expiry on sessions (expires_at)`,
];
