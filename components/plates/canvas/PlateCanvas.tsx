import Hand from 'lucide-react-native/icons/hand';
import Maximize from 'lucide-react-native/icons/maximize';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLocale } from '@/contexts/SettingsContext';
import { createCanvasGesture } from '@/hooks/plates/createCanvasGesture';
import { useCamera } from '@/hooks/plates/useCamera';
import type { PlateEditor } from '@/hooks/plates/usePlateEditor';
import { useSketching } from '@/hooks/plates/useSketching';
import type { CanvasPoint } from '@/lib/drawing';
import { findSelectionAt } from '@/lib/plates';
import { createStyles, IconButton, SPACE, Text } from '../../ui';
import { GridLayer, PlateLayer, StrokeLayer } from './CanvasLayers';
import { CanvasToolbar } from './CanvasToolbar';
import { IssueStrip } from './IssueStrip';

/** `isCompact` hides the buttons, which do not fit beside the keyboard. */
type PlateCanvasProps = { editor: PlateEditor; isSketching: boolean; gridMm: number; isCompact: boolean };

export function PlateCanvas({ editor, isSketching, gridMm, isCompact }: PlateCanvasProps): ReactElement {
  const { layout, issues, selection, activePath } = editor;
  const { translate } = useLocale();
  const styles = useStyles();
  const [size, setSize] = useState({ widthPx: 0, heightPx: 0 });
  const [isPanToolChosen, setIsPanToolChosen] = useState(false);
  const camera = useCamera(layout, gridMm, size);
  const sketching = useSketching(editor, camera, gridMm);
  const hasOpenStroke = isSketching && sketching.openStroke.length > 0;
  const layerProps = { viewport: camera.viewport, size };

  const selectAt = (at: CanvasPoint): void => {
    const { toModel, pxPerMm } = camera.viewport;
    if (layout && editor.isLayoutCurrent)
      editor.setSelection(findSelectionAt(layout, toModel(at), pxPerMm, selection?.part));
  };
  const fitView = (): void => {
    camera.fitView();
    setIsPanToolChosen(false);
  };

  return (
    <View style={styles.frame}>
      <View style={styles.fill}>
        <GestureDetector
          gesture={createCanvasGesture(camera, isSketching && !isPanToolChosen ? sketching : null, selectAt)}
        >
          <View
            testID="plate-canvas"
            accessible
            role="img"
            aria-label={translate('plates.drawing')}
            collapsable={false}
            style={styles.fill}
            onLayout={({ nativeEvent }) => {
              const { width, height } = nativeEvent.layout;
              // A screen that is covered by another can measure 0.
              if (width > 0 && height > 0) setSize({ widthPx: width, heightPx: height });
            }}
          >
            {isSketching ? <GridLayer {...layerProps} gridMm={gridMm} /> : null}
            {layout ? (
              <PlateLayer
                {...layerProps}
                layout={layout}
                issues={issues}
                selection={selection}
                activePath={activePath}
                isSketching={isSketching}
              />
            ) : null}
            {isSketching ? (
              <StrokeLayer {...layerProps} openStroke={sketching.openStroke} activeStroke={sketching.activeStroke} />
            ) : null}
          </View>
        </GestureDetector>
        {hasOpenStroke || editor.isBlank ? (
          <Text variant="label" color="textMuted" style={styles.hint}>
            {translate(hasOpenStroke ? 'plates.strokeOpen' : 'plates.drawOutline')}
          </Text>
        ) : null}
        {camera.isFitted ? null : (
          <View style={styles.viewTools}>
            <IconButton icon={Maximize} label={translate('plates.fitView')} onPress={fitView} />
            {isSketching ? (
              <IconButton
                icon={isPanToolChosen ? PencilLine : Hand}
                label={translate(isPanToolChosen ? 'plates.resumeDrawing' : 'plates.panView')}
                onPress={() => setIsPanToolChosen(!isPanToolChosen)}
              />
            ) : null}
          </View>
        )}
        <IssueStrip editor={editor} isCompact={isCompact} />
      </View>
      {isCompact ? null : (
        <CanvasToolbar
          editor={editor}
          onZoom={camera.zoomBy}
          onUndoStroke={hasOpenStroke ? sketching.discardOpenStroke : undefined}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  fill: { flex: 1, overflow: 'hidden' },
  viewTools: {
    position: 'absolute',
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: SPACE.xs,
    textAlign: 'center',
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
