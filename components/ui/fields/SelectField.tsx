import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { Column } from '../layout';
import { NO_VALUE } from '../Readout';
import type { ChoiceProps } from '../Segmented';
import { Icon, Text } from '../Text';
import { createStyles, FONTS, RADIUS, SPACE, TOUCH_TARGET } from '../theme';
import { Touchable } from '../Touchable';
import { useChoose } from '../useChoose';

type PickerFieldProps = { label: string; text: string; leading?: ReactNode; error?: string; onPress: () => void };

/** Looks like a field, and opens a picker. */
export function PickerField({ label, text, leading, error, onPress }: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={[styles.frame, error ? styles.invalid : null]}
      >
        {leading}
        <Text style={styles.value}>{text}</Text>
        <Icon icon={ChevronDown} color="textMuted" size={20} />
      </Touchable>
      {error ? (
        <Text role="alert" variant="label" color="error">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

/** A choice from a long list, which opens in a dialog. */
export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceProps<Value> & { error?: string }): ReactElement {
  const choose = useChoose();
  const openOptions = async (): Promise<void> => {
    const chosen = await choose({ title: label, options, selectedValue: value });
    if (chosen !== undefined) onChange(chosen);
  };
  const text = options.find((option) => option.value === value)?.label ?? NO_VALUE;
  return <PickerField label={label} text={text} error={error} onPress={openOptions} />;
}

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1, fontFamily: FONTS.medium, fontSize: 17 },
}));
