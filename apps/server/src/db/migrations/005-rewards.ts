export default [
  // A leaderboard is summed from this index alone.
  `create index xp_by_user on scans (user_id) include (xp, accepted_at, sequence)
    where status = 'accepted'`,
];
