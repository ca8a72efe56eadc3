import { HAS_GOOGLE_MAPS } from '@/constants/settings';
import { DrawnMap } from './drawn-map';
import { GoogleMap } from './google-map';

/** Google's map crashes without a key, so such a build draws its own. */
export const CityMap = HAS_GOOGLE_MAPS ? GoogleMap : DrawnMap;
