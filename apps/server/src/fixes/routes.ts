import type { Route } from '../http/route';
import listOwnFixes from './list-own-fixes';
import reviewFix from './review-fix';
import suggestFix from './suggest-fix';

export const fixRoutes: Route[] = [suggestFix, listOwnFixes, reviewFix];
