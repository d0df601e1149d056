import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { Icon, Text } from './Text';
import { createStyles, SPACE, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  /** A figure on the right, and a smaller line under it. */
  value?: string;
  valueCaption?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Under the subtitle. */
  children?: ReactNode;
  /** A control of its own, beside the pressable part. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  testID?: string;
};

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, value, valueCaption, icon, leading, children, accessory, hasChevron, onPress, testID } =
    props;
  const styles = useStyles();
  const bodyStyle = [styles.body, accessory ? styles.bodyBeforeAccessory : null];
  const content = (
    <>
      {icon ? <Icon icon={icon} color="textMuted" /> : leading}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <View style={styles.values}>
          <Text variant="strong" style={styles.value}>
            {value}
          </Text>
          {valueCaption ? (
            <Text variant="caption" color="textMuted" style={styles.value}>
              {valueCaption}
            </Text>
          ) : null}
        </View>
      ) : null}
      {hasChevron ? <Icon icon={ChevronRight} color="textMuted" size={20} /> : null}
    </>
  );
  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={bodyStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

type ValueRowProps = { label: string; symbol?: string; value: string; testID?: string };

/** One line of a table of figures. */
export function ValueRow({ label, symbol, value, testID }: ValueRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, styles.valueRow]}>
      {symbol ? (
        <Text variant="strong" style={styles.symbol}>
          {symbol}
        </Text>
      ) : null}
      <Text color="textMuted" style={styles.texts}>
        {label}
      </Text>
      <Text testID={testID} variant="strong" style={[styles.values, styles.value]}>
        {value}
      </Text>
    </View>
  );
}

type SwitchRowProps = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  // react-native-web colours the thumb of a switch that is on through a prop of its own.
  const thumbColors = { thumbColor: colors.onReadout, activeThumbColor: colors.onReadout };
  return (
    <View style={styles.switchRow}>
      <View style={styles.texts}>
        <Text onPress={() => onChange(!value)} aria-hidden suppressHighlighting>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.accent, false: colors.outline }}
        {...thumbColors}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  body: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  bodyBeforeAccessory: { paddingRight: 0 },
  texts: { flex: 1 },
  values: { maxWidth: '50%' },
  value: { textAlign: 'right' },
  valueRow: { minHeight: 42, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  symbol: { minWidth: 28, flexShrink: 0 },
  switchRow: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
}));
