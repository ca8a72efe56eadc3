import { reportPerson } from '@crowd/core';
import { sql } from 'kysely';
import { newId } from '../db/ids';
import { transact } from '../db/transact';
import { notFound } from '../http/refusal';
import { route } from '../http/route';
import { holdPeople } from './ties';

/** A second report of the same thing, while the first waits, only updates its note. */
export default route(reportPerson, ({ context, userId, body: { userId: subjectId, kind, note } }) =>
  transact(context, async ({ db }) => {
    if ((await holdPeople(db, userId, [subjectId])).length === 0) throw notFound('person');
    await sql`
      insert into reports (id, reporter_id, subject_id, kind, note, created_at)
      values (${newId()}, ${userId}, ${subjectId}, ${kind}, ${note || null},
        ${new Date(context.clock.now())})
      on conflict (reporter_id, subject_id, kind) where status = 'pending'
      do update set note = coalesce(excluded.note, reports.note)`.execute(db);
  }),
);
