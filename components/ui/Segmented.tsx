import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';
import { createStyles, RADIUS, SPACE, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

export type Option<Value> = { value: Value; label: string; description?: string };
export type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

function canBreak({ label }: Option<unknown>): boolean {
  return label.includes(' ');
}

/** A choice between two to four short options. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  isLabelHidden,
}: ChoiceProps<Value> & { isLabelHidden?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      {isLabelHidden ? null : (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, options.some(canBreak) ? null : styles.wrapping]}
      >
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={[styles.segment, canBreak(option) ? styles.shrinking : null, isChecked ? styles.checked : null]}
            >
              <Text variant="label" color={isChecked ? 'surface' : 'text'} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  group: {
    flexDirection: 'row',
    gap: 1,
    backgroundColor: colors.divider,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    backgroundColor: colors.surface,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  // Where space is short, a label breaks between its words. Single words move to a second row instead.
  shrinking: { flexShrink: 1 },
  wrapping: { flexWrap: 'wrap' },
  checked: { backgroundColor: colors.text },
  label: { textAlign: 'center' },
}));
