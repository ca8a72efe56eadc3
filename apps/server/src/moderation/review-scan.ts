import { reviewScan, voidScan, type Decision } from '@crowd/core';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { route } from '../http/route';
import { alreadyReviewed, ownCase } from './refusals';
import { rejudge, replayWithout, type PastScan } from './replay-scans';
import { rewriteScans } from './rewrite-scans';
import { openScanCase, type ScanCase } from './scan-case';

interface Verdict {
  scanId: string;
  reviewerId: string;
  decision: Decision;
  reason: string;
}

/** The scan keeps its own time, and later scans keep what they were given. */
function withApproval({ scan, scans }: ScanCase, now: number): PastScan[] {
  if (scan.acceptedAt !== null) return scans;
  const index = scans.indexOf(scan);
  const approved = rejudge({ ...scan, approved: true, acceptedAt: now }, scans.slice(0, index));
  return scans.with(index, approved);
}

function decide(context: Context, verdict: Verdict, from: 'queue' | 'anywhere'): Promise<void> {
  return transact(context, async (work) => {
    const scanCase = await openScanCase(work.db, verdict.scanId);
    const { scan, scans } = scanCase;
    const now = context.clock.now();
    const isApproval = verdict.decision === 'approve';
    if (from === 'queue' && !scan.needsReview) throw alreadyReviewed();
    if (isApproval && scan.userId === verdict.reviewerId) throw ownCase();

    await work.db
      .insertInto('scanReviews')
      .values({ ...verdict, reviewedAt: new Date(now) })
      .execute();
    await work.db
      .updateTable('scans')
      .set({ needsReview: false })
      .where('id', '=', scan.id)
      .execute();
    const after = isApproval ? withApproval(scanCase, now) : replayWithout(scans, scan);
    await rewriteScans(work, scanCase, after, now);
  });
}

export const reviewScanRoute = route(reviewScan, ({ context, userId, params, body }) =>
  decide(context, { ...body, scanId: params.id, reviewerId: userId }, 'queue'),
);

export const voidScanRoute = route(voidScan, ({ context, userId, params, body }) =>
  decide(
    context,
    { ...body, scanId: params.id, reviewerId: userId, decision: 'reject' },
    'anywhere',
  ),
);
