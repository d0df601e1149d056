import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import type { ChoiceProps } from './Segmented';
import { Text } from './Text';
import { createStyles, RADIUS, SPACE, TOUCH_TARGET } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Pick<TouchableProps, 'onPress' | 'role' | 'aria-label'> & { text: string; isChecked?: boolean };

export function Chip({ text, isChecked, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-checked={isChecked} style={[styles.chip, isChecked ? styles.checked : null]}>
      <Text variant="label" color={isChecked ? 'surface' : 'text'}>
        {text}
      </Text>
    </Touchable>
  );
}

type ChipRowProps = {
  role?: 'radiogroup';
  label?: string;
  /** Inset by the page margin, for a row that spans the screen. */ isInset?: boolean;
  children: ReactNode;
};

export function ChipRow({ role, label, isInset, children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={[styles.row, isInset ? styles.inset : null]}
    >
      {children}
    </ScrollView>
  );
}

/** A choice between many options, in one scrolling row. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  isInset,
}: ChoiceProps<Value> & { isInset?: boolean }): ReactElement {
  return (
    <ChipRow role="radiogroup" label={label} isInset={isInset}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          text={option.label}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: SPACE.sm },
  inset: { paddingHorizontal: SPACE.lg },
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS,
  },
  checked: { backgroundColor: colors.text, borderColor: colors.text },
}));
