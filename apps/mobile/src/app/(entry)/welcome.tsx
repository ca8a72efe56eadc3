import type { ReactElement } from 'react';
import { DetailPage } from '@/components/ui/detail-page';

export default function WelcomeRoute(): ReactElement {
  return (
    <DetailPage title="Live Venue Crowd" backTo={false}>
      {null}
    </DetailPage>
  );
}
