import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../theme/metrics';
import { useGuardedAction, type Action } from './useGuardedAction';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  base: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

/** The base of every control: a full touch target, press feedback and a guarded action. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactElement {
  const { runAction, isRunning } = useGuardedAction();
  return (
    <Pressable
      role="button"
      {...props}
      // Android would replace the control's name with "busy" and never restore it.
      aria-busy={Platform.OS === 'android' ? undefined : isRunning}
      disabled={disabled}
      onPress={() => runAction(onPress)}
      style={({ pressed }) => [
        styles.base,
        (pressed || isRunning) && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    />
  );
}
