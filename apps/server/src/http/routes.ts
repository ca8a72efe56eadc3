import { accountRoutes } from '../accounts/routes';
import { placeRoutes } from '../places/routes';
import submitScan from '../scans/submit-scan';
import searchPlaces from '../search/search-places';
import health from './health';
import type { Route } from './route';

export const routes: Route[] = [health, ...accountRoutes, ...placeRoutes, searchPlaces, submitScan];
