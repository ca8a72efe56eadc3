import { useIsFocused, useNavigation, type Href } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { goBack } from '@/lib/go-back';
import { holdPage } from '@/lib/hold-page';
import { ConfirmDialog } from './confirm-dialog';

interface Props {
  /** What would be lost, such as "drawing". */
  work: string;
  changed: boolean;
  /** Once true, the screen goes back by itself. */
  saved: boolean;
  backTo: Href;
}

/** Asks before Back, the system's back gesture or a closed tab throws work away. */
export function LeaveGuard({ work, changed, saved, backTo }: Props): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const isFocused = useIsFocused();
  usePreventRemove(changed && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (!isFocused) return;
    if (saved) goBack(backTo);
    else if (changed) return holdPage(() => goBack(backTo));
  }, [isFocused, saved, changed, backTo]);

  return (
    <ConfirmDialog
      destructive
      open={leaving !== null}
      title={`Discard your ${work}?`}
      message="What you did here will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onCancel={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
