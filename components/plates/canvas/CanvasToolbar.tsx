import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { PlateEditor } from '@/hooks/plates/usePlateEditor';
import { createStyles, IconButton, TOUCH_TARGET } from '../../ui';
import { useChooseFeature } from '../forms/useChooseFeature';

/** If `onUndoStroke` is given, undo removes the unfinished stroke instead of the last edit. */
type CanvasToolbarProps = { editor: PlateEditor; onZoom: (factor: number) => void; onUndoStroke?: () => void };

const ZOOM_STEP = 1.5;
/** A shorter toolbar omits the add button, which the form also has. */
const FULL_HEIGHT = 5 * TOUCH_TARGET;

export function CanvasToolbar({ editor, onZoom, onUndoStroke }: CanvasToolbarProps): ReactElement {
  const { translate } = useLocale();
  const styles = useStyles();
  const chooseFeature = useChooseFeature(editor);
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.toolbar} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <IconButton
        icon={Undo}
        label={translate('common.undo')}
        isDisabled={!editor.canUndo && !onUndoStroke}
        onPress={onUndoStroke ?? editor.undoEdit}
      />
      <IconButton icon={Redo} label={translate('plates.redo')} isDisabled={!editor.canRedo} onPress={editor.redoEdit} />
      <View style={styles.spacer} />
      <IconButton icon={ZoomIn} label={translate('common.zoomIn')} onPress={() => onZoom(ZOOM_STEP)} />
      <IconButton icon={ZoomOut} label={translate('common.zoomOut')} onPress={() => onZoom(1 / ZOOM_STEP)} />
      {height >= FULL_HEIGHT && editor.layout ? (
        <IconButton
          icon={CirclePlus}
          color="accentText"
          label={translate('plates.addFeature')}
          onPress={chooseFeature}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: { borderLeftWidth: 1, borderColor: colors.divider },
  spacer: { flex: 1 },
}));
