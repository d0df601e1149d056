import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, Text } from './Text';
import { type ColorName, createStyles, RADIUS, SPACE, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'danger';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  /** At most one `primary` button per screen. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
};

const INK_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  quiet: 'accentText',
  danger: 'error',
};

export function Button({ label, onPress, variant = 'secondary', icon, isDisabled, isBusy }: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ink = INK_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : null}
      {icon && !isBusy ? <Icon icon={icon} color={ink} size={20} /> : null}
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'> & {
  icon: LucideIcon;
  color?: ColorName;
  isFilled?: boolean;
};

export function IconButton({ label, onPress, isDisabled, ...iconProps }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.iconButton}>
      <Icon {...iconProps} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderColor: colors.outline },
  quiet: { borderColor: 'transparent' },
  danger: { backgroundColor: colors.surface, borderColor: colors.error },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
}));
