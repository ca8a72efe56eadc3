import {
  REPORT_ACTIONS,
  reviewFix,
  reviewReport,
  reviewScan,
  voidScan,
  type Decision,
  type ReportAction,
} from '@crowd/core';
import { request } from '@/api/client';
import type { Verdict } from './moderation';

type Words = Omit<Verdict, 'send'>;

const APPROVING = { label: 'Approve', outcome: 'Approved' };
const AUTHOR_IS_TOLD = 'Whoever suggested it is told, with this reason.';
const VOIDING: Words = {
  label: 'Void',
  effect: 'The count and its XP are undone for good.',
  outcome: 'Scan voided',
  destructive: true,
};

const ON_A_FIX: Record<Decision, Words> = {
  approve: { ...APPROVING, effect: AUTHOR_IS_TOLD },
  reject: { label: 'Reject', effect: AUTHOR_IS_TOLD, outcome: 'Rejected', destructive: true },
};

const ON_A_SCAN: Record<Decision, Words> = {
  approve: { ...APPROVING, effect: 'It counts, at the time that it was made.' },
  reject: VOIDING,
};

const ON_A_REPORT: Record<ReportAction, Words> = {
  dismiss: { label: 'Dismiss', effect: 'They are not told.', outcome: 'Report dismissed' },
  reset_avatar: {
    label: 'Reset avatar',
    effect: 'They get a new starting face, and this reason.',
    outcome: 'Avatar reset',
  },
  reset_name: {
    label: 'Reset name',
    effect: 'They get a neutral name and handle, and this reason.',
    outcome: 'Name and handle reset',
  },
  suspend: {
    label: 'Suspend',
    effect: 'They are signed out, lose their friends and plans, and get this reason by e-mail.',
    outcome: 'Account suspended',
    destructive: true,
  },
};

function approveOrReject(
  endpoint: typeof reviewFix | typeof reviewScan,
  words: Record<Decision, Words>,
  id: string,
): Verdict[] {
  return (['approve', 'reject'] as const).map((decision) => ({
    ...words[decision],
    send: (reason) => request(endpoint, { params: { id }, body: { decision, reason } }),
  }));
}

export function fixVerdicts(id: string): Verdict[] {
  return approveOrReject(reviewFix, ON_A_FIX, id);
}

export function scanVerdicts(id: string): Verdict[] {
  return approveOrReject(reviewScan, ON_A_SCAN, id);
}

export function voidVerdicts(id: string): Verdict[] {
  return [
    { ...VOIDING, send: (reason) => request(voidScan, { params: { id }, body: { reason } }) },
  ];
}

export function reportVerdicts(id: string): Verdict[] {
  return REPORT_ACTIONS.map((action) => ({
    ...ON_A_REPORT[action],
    send: (reason) => request(reviewReport, { params: { id }, body: { action, reason } }),
  }));
}
