import type { AccountTables } from '../accounts/tables';
import type { PlaceTables } from '../places/tables';
import type { ScanTables } from '../scans/tables';
import type { VenueTables } from '../venues/tables';

/** Names are camelCase here and snake_case in SQL. Each feature describes its own tables. */
export type Tables = AccountTables & PlaceTables & VenueTables & ScanTables;
