import type { ReactElement } from 'react';
import { TabPage } from '@/components/ui/tab-page';

export default function ExploreRoute(): ReactElement {
  return <TabPage title="Explore">{null}</TabPage>;
}
