import type { Route } from '../http/route';
import getPlace from './get-place';
import listPlaces from './list-places';

export const placeRoutes: Route[] = [listPlaces, getPlace];
