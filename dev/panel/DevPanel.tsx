import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, SPACE, Text } from '@/components/ui';
import { OutboxView } from '../browser/OutboxView';
import { BillingControls } from './BillingControls';
import { DataControls } from './DataControls';
import { DeviceControls } from './DeviceControls';
import { ScanControls } from './ScanControls';

/** A strip above the app. It takes its own space, so it covers none of the app's controls. */
export function DevPanel(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View testID="dev-panel" style={[styles.panel, { paddingTop: insets.top }]}>
      <Pressable role="button" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <Text variant="caption">Dev panel</Text>
      </Pressable>
      {isOpen ? (
        <ScrollView style={styles.scroller} contentContainerStyle={styles.controls}>
          <DataControls />
          <BillingControls />
          <ScanControls />
          <DeviceControls />
        </ScrollView>
      ) : null}
      <OutboxView />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { backgroundColor: colors.pressed },
  toggle: { height: 24, alignItems: 'center', justifyContent: 'center' },
  scroller: { maxHeight: 300 },
  controls: { padding: SPACE.md, gap: SPACE.md },
}));
