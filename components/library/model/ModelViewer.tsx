import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { lazy, type ReactElement, type ReactNode, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLocale } from '@/contexts/SettingsContext';
import { useOrbit } from '@/hooks/library/useOrbit';
import type { Section } from '@/lib/profiles';
import { IconButton, SPACE, Text } from '../../ui';

// three is 1 MB, so it stays out of start-up.
const ModelCanvas = lazy(() => import('./ModelCanvas'));

const ZOOM_STEP = 1.25;

type ModelViewerProps = { section: Section; label: string; heightPx: number; fallback: ReactNode };

/** Shows `fallback` until a first frame is drawn, and for good if the device cannot draw one. */
export function ModelViewer({ section, label, heightPx, fallback }: ModelViewerProps): ReactElement {
  const { translate } = useLocale();
  const { orbit, gesture, zoomBy } = useOrbit();
  const [status, setStatus] = useState<'loading' | 'drawn' | 'failed'>('loading');
  const captions = {
    loading: 'common.loading',
    drawn: 'library.modelHint',
    failed: 'library.modelUnavailable',
  } as const;
  // A mouse cannot pinch. React Native's types do not list onWheel.
  const wheelProps = { onWheel: ({ deltaY }: { deltaY: number }) => zoomBy(ZOOM_STEP ** (-deltaY / 100)) };
  return (
    <View>
      <View style={{ height: heightPx }}>
        {status === 'drawn' ? null : fallback}
        <GestureDetector gesture={gesture}>
          <View
            testID={`model-${status}`}
            accessible
            role="img"
            aria-label={label}
            collapsable={false}
            {...wheelProps}
            style={StyleSheet.absoluteFill}
          >
            {/* The native canvas would take the touches from the gesture detector. */}
            <View style={styles.canvas}>
              <ErrorBoundary fallback={null} onError={() => setStatus('failed')}>
                <Suspense>
                  <ModelCanvas section={section} orbit={orbit} onFrame={() => setStatus('drawn')} />
                </Suspense>
              </ErrorBoundary>
            </View>
          </View>
        </GestureDetector>
      </View>
      <View style={styles.toolbar}>
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {translate(captions[status])}
        </Text>
        <IconButton
          icon={ZoomOut}
          label={translate('common.zoomOut')}
          isDisabled={status !== 'drawn'}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          label={translate('common.zoomIn')}
          isDisabled={status !== 'drawn'}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md },
  caption: { flex: 1 },
});
