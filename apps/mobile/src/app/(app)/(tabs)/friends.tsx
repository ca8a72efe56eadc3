import type { ReactElement } from 'react';
import { TabPage } from '@/components/ui/tab-page';

export default function FriendsRoute(): ReactElement {
  return <TabPage title="Friends">{null}</TabPage>;
}
