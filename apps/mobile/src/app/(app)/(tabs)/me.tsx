import type { ReactElement } from 'react';
import { TabPage } from '@/components/ui/tab-page';

export default function MeRoute(): ReactElement {
  return <TabPage title="Me">{null}</TabPage>;
}
