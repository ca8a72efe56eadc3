import type { ReactElement } from 'react';
import { TabPage } from '@/components/ui/tab-page';

export default function LeaderboardRoute(): ReactElement {
  return <TabPage title="Leaderboard">{null}</TabPage>;
}
