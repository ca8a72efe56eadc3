import { getQueues, QUEUE_PAGE } from '@crowd/core';
import { route, type Route } from '../http/route';
import { fixesToReview } from './fix-queue';
import listPlaceScans from './list-place-scans';
import { reportsToReview } from './report-queue';
import reviewReport from './review-report';
import { reviewScanRoute, voidScanRoute } from './review-scan';
import { scansToReview } from './scan-queue';

const queues = route(getQueues, async ({ context, userId }) => {
  const [fixes, scans, reports] = await Promise.all([
    fixesToReview(context, QUEUE_PAGE),
    scansToReview(context.db, QUEUE_PAGE),
    reportsToReview(context.db, userId, QUEUE_PAGE),
  ]);
  return { fixes, scans, reports };
});

export const moderationRoutes: Route[] = [
  queues,
  reviewScanRoute,
  listPlaceScans,
  voidScanRoute,
  reviewReport,
];
