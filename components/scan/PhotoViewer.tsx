import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { useLocale } from '@/contexts/SettingsContext';
import { createStyles, IconButton, RADIUS, SPACE } from '../ui';

const ZOOM_STEP = 2;
const MAX_SCALE = 12;

export type PhotoViewerProps = {
  uri: string;
  /** For a low viewer: starts at the top of the photo at full width, and omits the zoom buttons that would cover it. */
  isCompact?: boolean;
  extraControl?: ReactNode;
};

/** Fills its parent. It zooms by pinch, double tap or button. */
export function PhotoViewer({ uri, isCompact, extraControl }: PhotoViewerProps): ReactElement {
  const { translate } = useLocale();
  const styles = useStyles();
  const zoom = useRef<ResumableZoomRefType>(null);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [rotationDeg, setRotationDeg] = useState(0);

  const isSideways = rotationDeg % 180 !== 0;
  const frameSize = fitContainer(isSideways ? 1 / aspectRatio : aspectRatio, viewport);
  const imageSize = isSideways ? { width: frameSize.height, height: frameSize.width } : frameSize;
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A hidden viewer measures 0.
    if (layout.height > 0) setViewport(layout);
  };
  const zoomBy = (factor: number): void => zoom.current?.zoom(zoom.current.getState().scale * factor);
  const rotatePhoto = (): void => setRotationDeg((rotationDeg + 90) % 360);
  const resetZoom = (): void => {
    const scale = isCompact ? viewport.width / frameSize.width : 1;
    const translateY = (frameSize.height * scale - viewport.height) / 2;
    // ResumableZoom clamps to sizes that it measures in the same layout pass.
    requestAnimationFrame(() => zoom.current?.setTransformState({ scale, translateX: 0, translateY }, false));
  };

  return (
    <View testID="scan-photo" style={styles.viewport} onLayout={handleLayout}>
      {viewport.height > 0 ? (
        <ResumableZoom ref={zoom} extendGestures maxScale={MAX_SCALE} style={styles.zoomArea}>
          <View style={[styles.frame, frameSize]} onLayout={resetZoom}>
            <Image
              source={{ uri }}
              accessibilityLabel={translate('scan.photo')}
              contentFit="contain"
              // A cached copy would outlive the job's file.
              cachePolicy="none"
              // Decoding at the view's size would blur a zoomed photo.
              allowDownscaling={false}
              draggable={false}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              style={[imageSize, { transform: [{ rotate: `${rotationDeg}deg` }] }]}
            />
          </View>
        </ResumableZoom>
      ) : null}
      <View style={[styles.controls, isCompact ? styles.atTop : styles.atBottom]}>
        {isCompact ? null : (
          <>
            <IconButton icon={ZoomOut} label={translate('common.zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
            <IconButton icon={ZoomIn} label={translate('common.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
          </>
        )}
        <IconButton icon={RotateCw} label={translate('scan.rotate')} onPress={rotatePhoto} />
        {extraControl}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.steel },
  zoomArea: { position: 'absolute', inset: 0 },
  frame: { alignItems: 'center', justifyContent: 'center' },
  atTop: { top: SPACE.xs },
  atBottom: { bottom: SPACE.xs },
  controls: {
    position: 'absolute',
    right: SPACE.xs,
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderRadius: RADIUS,
  },
}));
