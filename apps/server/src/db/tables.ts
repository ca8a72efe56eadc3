import type { AccountTables } from '../accounts/tables';
import type { FixTables } from '../fixes/tables';
import type { FriendTables } from '../friends/tables';
import type { NotificationTables } from '../notifications/tables';
import type { ModerationTables } from '../moderation/tables';
import type { PlaceTables } from '../places/tables';
import type { PlanTables } from '../plans/tables';
import type { ScanTables } from '../scans/tables';
import type { VenueTables } from '../venues/tables';
import type { WatchTables } from '../watches/tables';

/** Names are camelCase here and snake_case in SQL. Each feature describes its own tables. */
export type Tables = AccountTables &
  PlaceTables &
  VenueTables &
  ScanTables &
  FixTables &
  ModerationTables &
  FriendTables &
  PlanTables &
  WatchTables &
  NotificationTables;
