import type { ReportToReview } from '@crowd/core';
import { sql } from 'kysely';
import { PERSON_COLUMNS, toPerson } from '../accounts/users';
import type { Db } from '../db/open';

/** Reports about the moderator themself are left for the others. */
export async function reportsToReview(
  db: Db,
  moderatorId: string,
  limit: number,
): Promise<ReportToReview[]> {
  const rows = await db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'subjectId')
    .select([...PERSON_COLUMNS, 'reports.id as reportId', 'kind', 'note', 'reports.createdAt'])
    .where('status', '=', sql.lit('pending'))
    .where('subjectId', '<>', moderatorId)
    .where('deletionRequestedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .orderBy('reports.createdAt')
    .orderBy('reports.id')
    .limit(limit)
    .execute();
  return rows.map(({ reportId, kind, note, createdAt, ...person }) => ({
    id: reportId,
    person: toPerson(person),
    kind,
    note,
    createdAt: createdAt.toISOString(),
  }));
}
