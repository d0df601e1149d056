import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '@/contexts/SettingsContext';
import { useToast, useVisibleToast } from '@/contexts/ToastContext';
import { IconButton } from './Button';
import { Icon, Text } from './Text';
import { createStyles, LAYOUT, RADIUS, SPACE, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

/** Clears the tab bar and the main button above it. */
const BOTTOM_CLEARANCE = 140;

export function ToastHost(): ReactNode {
  const toast = useVisibleToast();
  const { hideToast } = useToast();
  const { translate } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (!toast) return null;

  const { message, isError, action } = toast;
  const runAction = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View
      style={[
        styles.anchor,
        isKeyboardVisible ? { top: insets.top + SPACE.xs } : { bottom: insets.bottom + BOTTOM_CLEARANCE },
      ]}
    >
      <View testID="toast" role={isError ? 'alert' : 'status'} style={[styles.toast, isError ? styles.error : null]}>
        {isError ? <Icon icon={CircleAlert} color="surface" /> : null}
        <Text variant="label" color="surface" style={styles.message}>
          {message}
        </Text>
        {action ? (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="strong" color="surface" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        ) : null}
        <IconButton icon={X} color="surface" label={translate('common.dismiss')} onPress={hideToast} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  anchor: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: LAYOUT.dialogWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.sm,
    borderRadius: RADIUS,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.error },
  message: { flex: 1, padding: SPACE.sm },
  action: { minHeight: TOUCH_TARGET, maxWidth: '45%', justifyContent: 'center', paddingHorizontal: SPACE.xs },
  actionLabel: { textDecorationLine: 'underline' },
}));
