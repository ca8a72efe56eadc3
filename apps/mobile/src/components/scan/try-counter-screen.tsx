import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { PillButton } from '@/components/ui/pill-button';
import { CountReadout } from './count-readout';
import { ScanStage } from './scan-stage';
import { useScanFlow } from './use-scan-flow';

export function TryCounterScreen(): ReactElement {
  const [flow, dispatch] = useScanFlow();
  return (
    <ScanStage flow={flow} dispatch={dispatch} title="Try the counter" backTo="/" sends={false}>
      <CountReadout flow={flow} />
      <PillButton
        kind="secondary"
        icon="refresh"
        label="Count again"
        onPress={() => dispatch({ type: 'restart' })}
      />
      <AppText size="caption" tone="muted" centred>
        Just practice: this count goes nowhere.
      </AppText>
    </ScanStage>
  );
}
