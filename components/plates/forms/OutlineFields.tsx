import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { PlateEditor } from '@/hooks/plates/usePlateEditor';
import { convertOutline, createDraft, type Outline } from '@/lib/plates';
import { DrawingSvg } from '../../drawing/DrawingView';
import { createStyles, RADIUS, Touchable, TOUCH_TARGET } from '../../ui';
import { PartFields } from './PartFields';

const PICTURE_SIZE = { widthPx: 32, heightPx: 28 };
const SHAPE_PICTURES: { shape: Outline['shape']; data: string }[] = [
  { shape: 'rectangle', data: 'M2 4H30V24H2Z' },
  { shape: 'chamferedRectangle', data: 'M7 4H25L30 9V19L25 24H7L2 19V9Z' },
  { shape: 'disc', data: 'M4 14A12 12 0 0 0 28 14A12 12 0 0 0 4 14Z' },
  { shape: 'gusset', data: 'M3 2H9L29 20V26H7L3 22Z' },
  { shape: 'lShape', data: 'M3 2H13V16H29V26H3Z' },
  { shape: 'polygon', data: 'M2 10L13 2L18 11L30 7L26 26H7Z' },
];

/** The choice of shape, and the sizes of the chosen one. */
export function OutlineFields({ editor }: { editor: PlateEditor }): ReactElement {
  const { translate, formatter } = useLocale();
  const styles = useStyles();
  const currentShape = editor.draft.geometry.outline.shape;
  const changeShape = (shape: Outline['shape']): void => {
    if (shape === currentShape || !editor.layout) return;
    const outline = convertOutline(editor.layout, shape, formatter.units);
    editor.editDraft(({ geometry, gradeCode }) => createDraft({ ...geometry, outline }, gradeCode));
  };
  return (
    <>
      <View role="radiogroup" aria-label={translate('plates.outline')} style={styles.group}>
        {SHAPE_PICTURES.map(({ shape, data }) => {
          const isChecked = shape === currentShape;
          return (
            <Touchable
              key={shape}
              role="radio"
              aria-label={translate(`plateShape.${shape}`)}
              aria-checked={isChecked}
              onPress={() => changeShape(shape)}
              style={[styles.option, isChecked ? styles.checked : null]}
            >
              <DrawingSvg
                drawing={{
                  ...PICTURE_SIZE,
                  shapes: [{ kind: 'path', style: 'steel', data, emphasis: isChecked ? 'active' : undefined }],
                }}
              />
            </Touchable>
          );
        })}
      </View>
      <PartFields key={currentShape} editor={editor} part="outline" />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  group: { flexDirection: 'row', backgroundColor: colors.surface, borderRadius: RADIUS },
  option: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  checked: { borderWidth: 2, borderColor: colors.accentText, borderRadius: RADIUS },
}));
