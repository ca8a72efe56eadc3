import type { Route } from '../http/route';
import getLeaderboard from './get-leaderboard';
import listBadges from './list-badges';
import saveAvatar from './save-avatar';

export const rewardRoutes: Route[] = [getLeaderboard, listBadges, saveAvatar];
