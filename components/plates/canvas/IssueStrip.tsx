import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { PlateEditor } from '@/hooks/plates/usePlateEditor';
import { formatIssue } from '@/lib/calc/formatWorking';
import { formatPartName, getIssuePart } from '@/lib/plates';
import { createStyles, Icon, SPACE, Text, Touchable, TOUCH_TARGET } from '../../ui';

/** The strip shares a fixed height with the drawing. */
const MAX_FONT_SCALE = 1.3;

/** The issue that blocks export, that of the selected part first. Pressing it opens the part's form. */
export function IssueStrip({ editor, isCompact }: { editor: PlateEditor; isCompact: boolean }): ReactNode {
  const { translate, formatter } = useLocale();
  const styles = useStyles();
  const { issues, selection, draft } = editor;
  const issue = issues.find((candidate) => getIssuePart(candidate) === selection?.part) ?? issues[0];
  // The field in focus shows its own error.
  if (!issue || issue.field === editor.activePath) return null;
  const part = getIssuePart(issue);
  const subjects = [
    part === undefined || part === selection?.part ? [] : formatPartName(draft.geometry, part, translate),
    issue.field === 'thicknessMm' ? translate('plateField.thicknessMm') : [],
  ].flat();
  return (
    <Touchable
      style={[styles.strip, isCompact ? null : styles.fullHeight]}
      onPress={() => editor.setSelection(part === undefined ? null : { part })}
    >
      <Icon icon={CircleAlert} color="error" size={19} />
      <Text
        testID="plate-issue"
        role="alert"
        variant="label"
        color="error"
        numberOfLines={isCompact ? 1 : 3}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {[...subjects, formatIssue(issue, formatter, translate)].join(': ')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    backgroundColor: colors.errorSurface,
  },
  fullHeight: { minHeight: TOUCH_TARGET },
  text: { flex: 1 },
}));
