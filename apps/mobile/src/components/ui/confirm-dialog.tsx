import type { ReactElement } from 'react';
import { AppText } from './app-text';
import { PillButton } from './pill-button';
import { Sheet } from './sheet';

interface Props {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** In place of `Alert.alert`, which does nothing in a browser. */
export function ConfirmDialog(props: Props): ReactElement {
  return (
    <Sheet
      open={props.open}
      title={props.title}
      onClose={props.onCancel}
      footer={
        <>
          <PillButton
            kind={props.destructive ? 'danger' : 'primary'}
            label={props.confirmLabel}
            busy={props.busy}
            onPress={props.onConfirm}
          />
          <PillButton kind="plain" label={props.cancelLabel ?? 'Cancel'} onPress={props.onCancel} />
        </>
      }
    >
      <AppText tone="muted">{props.message}</AppText>
    </Sheet>
  );
}
