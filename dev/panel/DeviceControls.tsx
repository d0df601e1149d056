import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SwitchRow } from '@/components/ui';
import { deviceSwitches } from '../browser/device';
import { useDevState } from '../devState';

const SWITCHES = [
  { name: 'hasMailAccount', label: 'Mail account' },
  { name: 'hasPrinter', label: 'Printer' },
  { name: 'canCreatePdf', label: 'PDF creation' },
  { name: 'reportsMailOutcome', label: 'Mail reports its outcome (iOS)' },
  { name: 'needsExplicitPages', label: 'Explicit PDF pages (iOS)' },
] as const;

export function DeviceControls(): ReactNode {
  const switches = useDevState(deviceSwitches);
  if (Platform.OS !== 'web') return null;
  return (
    <View>
      {SWITCHES.map(({ name, label }) => (
        <SwitchRow
          key={name}
          label={label}
          value={switches[name]}
          onChange={(isOn) => deviceSwitches.set({ ...switches, [name]: isOn })}
        />
      ))}
    </View>
  );
}
