import type { ReactElement } from 'react';
import { Button, Chips, Column, TextField } from '@/components/ui';
import { useStore } from '@/contexts/StoreContext';
import { useAction } from '@/hooks/useAction';
import { updateEntitlement } from '@/lib/billing/entitlement';
import { FREE_SCAN_COUNT } from '@/lib/scan';
import { useDevState } from '../devState';
import { SCAN_MODES } from '../scan/fakeScanService';
import { scanLedgerState, scanModeState, scanServerUrlState } from '../scan/services';

const MODE_OPTIONS = SCAN_MODES.map((value) => ({ value, label: `Scan: ${value}` }));

export function ScanControls(): ReactElement {
  const store = useStore();
  const mode = useDevState(scanModeState);
  const serverUrl = useDevState(scanServerUrlState);
  const refill = useAction('free', () => {
    scanLedgerState.set([]);
    return updateEntitlement(store, ({ packTier }) => ({
      freeScansLeft: FREE_SCAN_COUNT,
      packScansLeft: packTier ?? 0,
    }));
  });
  return (
    <Column gap="sm">
      <TextField
        label="Scan server URL"
        placeholder={process.env.EXPO_PUBLIC_SCAN_URL || 'Empty: use the stand-in'}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={serverUrl}
        onChange={scanServerUrlState.set}
      />
      <Chips label="Scan stand-in" options={MODE_OPTIONS} value={mode} onChange={scanModeState.set} />
      <Button label="Refill stand-in scans" onPress={refill.run} />
    </Column>
  );
}
