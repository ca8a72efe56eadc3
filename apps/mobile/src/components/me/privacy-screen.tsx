import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { DetailPage } from '@/components/ui/detail-page';
import { TitledBlock } from '@/components/ui/titled-block';

/** The short form of docs/privacy.md: change both together. */
const NOTICE = {
  'Never a picture':
    'People are counted on your phone. No photo, video or face is saved or sent: only the number.',
  'Your account':
    'Your e-mail, to sign you in, and your date of birth, to check that you are 18. Nobody else sees them. Others see your name, handle and avatar, and your XP on your home city’s board unless you hide.',
  'Your scans':
    'The count, the place, the time and where you stood, to check that you were there. Nobody is shown who counted, not even moderators.',
  'Friends and plans':
    'Your friends, blocks and watches, and for 30 days your plans and notifications. Only friends see that you are free or have arrived. The position that proves an arrival is not kept.',
  'Suggestions and reports':
    'What you send, for a moderator to review without your name. A pin that you place is where you stood.',
  Deleting:
    'Delete your account on the Me tab. It is hidden at once and erased within two days. Counts and approved fixes stay, with nothing that links them to you.',
};

export function PrivacyScreen(): ReactElement {
  return (
    <DetailPage title={'What is stored,\nand why'}>
      {Object.entries(NOTICE).map(([title, text]) => (
        <TitledBlock key={title} title={title}>
          <AppText tone="muted">{text}</AppText>
        </TitledBlock>
      ))}
    </DetailPage>
  );
}
