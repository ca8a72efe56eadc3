import { isPossibleStart, type Plan } from '@crowd/core';
import { useState, type ReactElement } from 'react';
import { PillButton } from '@/components/ui/pill-button';
import { Sheet } from '@/components/ui/sheet';
import { useEditPlan } from '@/queries/plan-actions';
import { useNow } from '@/stores/clock';
import { TimePicker } from './time-picker';

/** `from` is the plan as it was when the sheet opened. */
export function TimeSheet({ from, onClose }: { from: Plan; onClose: () => void }): ReactElement {
  const [startAt, setStartAt] = useState(Date.parse(from.startAt));
  const isPossible = isPossibleStart(startAt, useNow());
  const edit = useEditPlan(from, onClose);
  return (
    <Sheet
      open
      title="Change time"
      onClose={onClose}
      footer={
        <PillButton
          label={isPossible ? 'Save' : 'That time has passed'}
          disabled={!isPossible || startAt === Date.parse(from.startAt)}
          busy={edit.isPending}
          onPress={() => edit.mutate({ startAt: new Date(startAt).toISOString() })}
        />
      }
    >
      <TimePicker value={startAt} onChange={setStartAt} />
    </Sheet>
  );
}
