import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress' | 'children'> & {
  /** Called without the touch event, so an action's `run` can be passed as it is. */
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const PRESSED_STYLE = { opacity: 0.6 };
const DISABLED_STYLE = { opacity: 0.4 };

/** The base of every control: it has a role and shows that it is pressed or disabled. */
export function Touchable({ onPress, style, role = 'button', ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed ? PRESSED_STYLE : null, props.disabled ? DISABLED_STYLE : null]}
    />
  );
}
