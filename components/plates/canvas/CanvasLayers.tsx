import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLocale } from '@/contexts/SettingsContext';
import type { CanvasSize } from '@/lib/drawing';
import {
  type CameraViewport,
  createGridPathData,
  drawEditorPlate,
  drawStrokes,
  type EditorOverlay,
  type PlateLayout,
  type Stroke,
} from '@/lib/plates';
import { DrawingSvg } from '../../drawing/DrawingView';
import { useColors } from '../../ui';

// Separate layers, so that a moving finger redraws only its own stroke.
type LayerProps = { viewport: CameraViewport; size: CanvasSize };

export const GridLayer = memo(function GridLayer({
  gridMm,
  viewport,
  size,
}: LayerProps & { gridMm: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.layer}>
      <Svg aria-hidden width={size.widthPx} height={size.heightPx}>
        <Path d={createGridPathData(gridMm, viewport, size)} stroke={colors.divider} strokeWidth={0.7} />
      </Svg>
    </View>
  );
});

export const PlateLayer = memo(function PlateLayer({
  layout,
  viewport,
  size,
  ...overlay
}: LayerProps & EditorOverlay & { layout: PlateLayout }): ReactElement {
  const { formatter } = useLocale();
  return (
    <View testID="plate-drawing" style={styles.layer}>
      <DrawingSvg drawing={{ ...size, shapes: drawEditorPlate({ layout, viewport, formatter }, size, overlay) }} />
    </View>
  );
});

export function StrokeLayer({
  openStroke,
  activeStroke,
  viewport,
  size,
}: LayerProps & { openStroke: Stroke; activeStroke: Stroke }): ReactElement {
  return (
    <View style={styles.layer}>
      <DrawingSvg drawing={{ ...size, shapes: drawStrokes(openStroke, activeStroke, viewport) }} />
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } });
