import { formatIst, MINUTE, requestCode } from '@crowd/core';
import { sql } from 'kysely';
import type { Db } from '../db/open';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { CODE_LIFETIME, CODE_LIMITS_WINDOW, MAX_SENDS, MAX_WRONG_TRIES } from './code-limits';
import { hashCode, newCode } from './secrets';

async function reserveSend(db: Db, email: string, now: number): Promise<void> {
  const isNewWindow = sql`codes.limits_reset_at <= ${new Date(now)}`;
  const { rows } = await sql<{ sends: number; wrongTries: number; limitsResetAt: Date }>`
    insert into sign_in_codes as codes (email, sends, limits_reset_at)
    values (${email}, 1, ${new Date(now + CODE_LIMITS_WINDOW)})
    on conflict (email) do update set
      sends = case when ${isNewWindow} then 1 else codes.sends + 1 end,
      wrong_tries = case when ${isNewWindow} then 0 else codes.wrong_tries end,
      limits_reset_at =
        case when ${isNewWindow} then excluded.limits_reset_at else codes.limits_reset_at end
    returning sends, wrong_tries, limits_reset_at`.execute(db);

  const over = rows.find((row) => row.sends > MAX_SENDS || row.wrongTries >= MAX_WRONG_TRIES);
  if (!over) return;
  const retryAt = over.limitsResetAt.getTime();
  const message = `Too many tries for this address. Ask again after ${formatIst(retryAt, 'HH:mm')} IST.`;
  throw new Refusal('rate_limited', message, retryAt);
}

export default route(requestCode, async ({ context, body: { email } }) => {
  const { db, clock, mailer, log } = context;
  await reserveSend(db, email, clock.now());
  const code = newCode();
  const row = db.updateTable('signInCodes').where('email', '=', email);

  try {
    await mailer.send({
      to: email,
      subject: `${code} is your Live Venue Crowd code`,
      text:
        `Your sign-in code is ${code}. It works once, for ${CODE_LIFETIME / MINUTE} minutes.\n\n` +
        'If you did not ask for it, you can ignore this message.',
    });
  } catch (error) {
    log.error({ err: error }, 'Could not send mail');
    await row.set({ sends: sql`sends - 1` }).execute();
    throw new Refusal('mail_unavailable', 'We could not send the e-mail. Try again in a moment.');
  }

  // Stored last, so that a failed send leaves the code before it working.
  const codeExpiresAt = new Date(clock.now() + CODE_LIFETIME);
  await row.set({ codeHash: hashCode(email, code), codeExpiresAt }).execute();
});
