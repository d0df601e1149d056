import { CameraView } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactElement, type Ref, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useAction } from '@/hooks/useAction';
import { Button, createStyles, EmptyState, IconButton, RADIUS, SPACE } from '../ui';

const PLACEHOLDERS = {
  undetermined: { icon: Camera, title: 'scan.cameraAskTitle', message: 'scan.cameraAskMessage' },
  denied: { icon: CameraOff, title: 'scan.cameraDeniedTitle', message: 'scan.cameraDeniedMessage' },
  failed: { icon: CameraOff, title: 'scan.cameraFailedTitle', message: 'scan.cameraFailedMessage' },
} as const;

export function NoCameraState({ status }: { status: keyof typeof PLACEHOLDERS }): ReactElement {
  const { translate } = useLocale();
  const styles = useStyles();
  const openSettings = useAction('free', useServices().openSystemSettings);
  const { icon, title, message } = PLACEHOLDERS[status];
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.state}>
      <EmptyState icon={icon} title={translate(title)} message={translate(message)}>
        {status === 'denied' ? <Button label={translate('scan.openSettings')} onPress={openSettings.run} /> : null}
      </EmptyState>
    </ScrollView>
  );
}

type ViewfinderProps = { ref: Ref<CameraView>; onReadyChange: (isReady: boolean) => void; onFailure: () => void };

export function Viewfinder({ ref, onReadyChange, onFailure }: ViewfinderProps): ReactElement {
  const { translate } = useLocale();
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);
  useEffect(() => () => onReadyChange(false), [onReadyChange]);
  return (
    <View testID="viewfinder" style={styles.camera}>
      <CameraView
        ref={ref}
        facing="back"
        enableTorch={isTorchOn}
        onCameraReady={() => onReadyChange(true)}
        onMountError={onFailure}
        style={styles.camera}
      />
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={translate(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  state: { flexGrow: 1 },
  camera: { flex: 1, backgroundColor: colors.readout },
  torch: {
    position: 'absolute',
    right: SPACE.xs,
    bottom: SPACE.xs,
    backgroundColor: colors.surface,
    borderRadius: RADIUS,
  },
}));
