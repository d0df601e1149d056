import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { useActiveField } from '@/contexts/ActiveFieldContext';
import { useLocale } from '@/contexts/SettingsContext';
import { Column } from '../layout';
import { SheetContext } from '../Sheet';
import { Text } from '../Text';
import { createStyles, FONTS, RADIUS, SPACE, TOUCH_TARGET, useColors } from '../theme';
import { KeyRow } from './KeyRow';

export type FieldProps = {
  label: string;
  error?: string;
  hint?: string;
  autoFocus?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
  /** The keyboard's return key. */
  onSubmit?: () => void;
  ref?: Ref<TextInput>;
};

export type TextFieldProps = FieldProps &
  Pick<
    TextInputProps,
    | 'placeholder'
    | 'multiline'
    | 'inputMode'
    | 'autoCapitalize'
    | 'autoCorrect'
    | 'autoComplete'
    | 'selectTextOnFocus'
    | 'enterKeyHint'
    | 'maxLength'
  > & {
    value: string;
    onChange: (text: string) => void;
    isLabelHidden?: boolean;
    /** Inside the frame, before and after the text. */
    leading?: ReactNode;
    trailing?: ReactNode;
    /** Extra keys, shown under the field from its focus until another field's. */
    keyRow?: ReactNode;
  };

// BottomSheetTextInput throws on blur in a browser, where no keyboard needs avoiding.
const SheetTextInput = Platform.OS === 'web' ? TextInput : (BottomSheetTextInput as unknown as typeof TextInput);

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    error,
    hint,
    onChange,
    onFocus,
    onBlur,
    onSubmit,
    isLabelHidden,
    leading,
    trailing,
    keyRow,
    ...inputProps
  } = props;
  const sheet = use(SheetContext);
  const { translate } = useLocale();
  const Input = sheet ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const { isActive, activate } = useActiveField();
  const styles = useStyles();
  const colors = useColors();
  const handleFocus = (): void => {
    setIsFocused(true);
    activate();
    sheet?.scrollToFocusedField();
    onFocus?.();
  };
  const handleBlur = (): void => {
    setIsFocused(false);
    onBlur?.();
  };
  return (
    <Column gap="xs">
      {isLabelHidden ? null : (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused ? styles.focused : null, error ? styles.invalid : null]}>
        {leading}
        <Input
          {...inputProps}
          aria-label={label}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          onSubmitEditing={() => onSubmit?.()}
          inputAccessoryViewButtonLabel={translate('common.done')}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accentText}
          style={[styles.input, inputProps.multiline ? styles.multiline : null]}
        />
        {trailing}
      </View>
      {isActive && keyRow ? <KeyRow keys={keyRow} /> : null}
      {error ? (
        <Text role="alert" variant="label" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
  },
  focused: { borderColor: colors.accentText, outlineColor: colors.accentText, outlineWidth: 1, outlineStyle: 'solid' },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    fontFamily: FONTS.medium,
    fontSize: 17,
    color: colors.text,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 116,
    maxHeight: 280,
    paddingVertical: SPACE.md,
    fontFamily: FONTS.regular,
    textAlignVertical: 'top',
  },
}));
