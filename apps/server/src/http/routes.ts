import { accountRoutes } from '../accounts/routes';
import { deleteMeRoute } from '../deletion/delete-account';
import { fixRoutes } from '../fixes/routes';
import { friendRoutes } from '../friends/routes';
import { moderationRoutes } from '../moderation/routes';
import { notificationRoutes } from '../notifications/routes';
import { placeRoutes } from '../places/routes';
import { planRoutes } from '../plans/routes';
import { rewardRoutes } from '../rewards/routes';
import submitScan from '../scans/submit-scan';
import searchPlaces from '../search/search-places';
import { watchRoutes } from '../watches/routes';
import health from './health';
import type { Route } from './route';

export const routes: Route[] = [
  health,
  ...accountRoutes,
  ...placeRoutes,
  searchPlaces,
  submitScan,
  ...friendRoutes,
  ...planRoutes,
  ...watchRoutes,
  ...notificationRoutes,
  ...rewardRoutes,
  ...fixRoutes,
  ...moderationRoutes,
  deleteMeRoute,
];
