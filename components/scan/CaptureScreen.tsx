import type { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useCameraAccess } from '@/hooks/scan/useCameraAccess';
import { useAction } from '@/hooks/useAction';
import { UserError } from '@/lib/i18n';
import type { ProjectContents } from '@/lib/projects';
import { createPhotoUri, SCAN_IMAGE_OPTIONS, type ScanTarget } from '@/lib/scan';
import type { Bytes } from '@/lib/services';
import { useOfferPacks } from '../billing/useOfferPacks';
import { Button, ListRow, LoadingState, NO_VALUE, Readout, Row, Screen, Text } from '../ui';
import { NoCameraState, Viewfinder } from './CameraPane';
import { OpenScansRow } from './OpenScansRow';
import { PhotoViewer } from './PhotoViewer';
import { useSendPhoto } from './useSendPhoto';

function ScansLeft(): ReactElement {
  const { translate } = useLocale();
  const offerPacks = useAction('free', useOfferPacks());
  const scansLeft = useEntitlement().data?.scansLeft;
  return (
    <>
      <Readout testID="scans-left" label={translate('scan.scansLeft')} value={String(scansLeft ?? NO_VALUE)} />
      {scansLeft === 0 ? (
        <ListRow hasChevron icon={ShoppingCart} title={translate('scan.showPacks')} onPress={offerPacks.run} />
      ) : null}
    </>
  );
}

type CaptureScreenProps = { title: string; subtitle: string; target: ScanTarget };

/** Takes or picks a photo, and shows it before a scan is spent on it. */
export function CaptureScreen({ title, subtitle, target }: CaptureScreenProps): ReactElement {
  const { images } = useServices();
  const { translate } = useLocale();
  const isFocused = useIsFocused();
  const camera = useRef<CameraView>(null);
  const { status, requestAccess, reportFailure } = useCameraAccess();
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [photo, setPhoto] = useState<{ image: Bytes; uri: string } | null>(null);

  const loadPhoto = async (sourceUri: string | null | undefined): Promise<void> => {
    if (!sourceUri) return;
    const image = await images.encode(sourceUri, SCAN_IMAGE_OPTIONS);
    setPhoto({ image, uri: createPhotoUri(image) });
  };
  const takePhoto = useAction('paid', async () => {
    const picture = await camera.current?.takePictureAsync().catch(() => {
      throw new UserError('scan.captureFailed');
    });
    await loadPhoto(picture?.uri);
  });
  const choosePhoto = useAction('paid', async () => loadPhoto(await images.pick()));
  const sendPhoto = useSendPhoto(target, () => setPhoto(null));

  const renderPane = (): ReactNode => {
    if (photo) return <PhotoViewer uri={photo.uri} />;
    if (status === 'loading') return <LoadingState />;
    if (status !== 'granted') return <NoCameraState status={status} />;
    // A screen lower in the stack stays mounted, and must release the camera.
    return isFocused ? <Viewfinder ref={camera} onReadyChange={setIsCameraReady} onFailure={reportFailure} /> : null;
  };
  const buttons = photo ? (
    <Row>
      <Button icon={Camera} label={translate('scan.newPhoto')} onPress={() => setPhoto(null)} />
      <Button
        variant="primary"
        icon={ScanLine}
        label={translate('scan.send')}
        isBusy={sendPhoto.isPending}
        onPress={() => sendPhoto.run(photo.image)}
      />
    </Row>
  ) : (
    <Row>
      <Button
        variant={status === 'denied' || status === 'failed' ? 'primary' : 'secondary'}
        icon={Images}
        label={translate('scan.choosePhoto')}
        isBusy={choosePhoto.isPending}
        onPress={choosePhoto.run}
      />
      {status === 'undetermined' ? (
        <Button variant="primary" icon={Camera} label={translate('scan.openCamera')} onPress={requestAccess} />
      ) : null}
      {status === 'granted' ? (
        <Button
          variant="primary"
          icon={Camera}
          label={translate('scan.takePhoto')}
          isDisabled={!isCameraReady}
          isBusy={takePhoto.isPending}
          onPress={takePhoto.run}
        />
      ) : null}
    </Row>
  );

  return (
    <Screen
      layout="fill"
      title={title}
      subtitle={subtitle}
      pinned={<ScansLeft />}
      footer={
        <>
          {photo || status === 'granted' ? (
            <Text variant="caption" color="textMuted" style={styles.hint}>
              {translate(photo ? 'scan.previewHint' : 'scan.framingHint')}
            </Text>
          ) : null}
          {buttons}
        </>
      }
    >
      {photo ? null : <OpenScansRow />}
      {renderPane()}
    </Screen>
  );
}

export function ScanDrawingScreen({ contents: { project } }: { contents: ProjectContents }): ReactElement {
  const { translate } = useLocale();
  const target: ScanTarget = { kind: 'drawing', targetId: project.id };
  return <CaptureScreen title={translate('projects.scanDrawing')} subtitle={project.name} target={target} />;
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
