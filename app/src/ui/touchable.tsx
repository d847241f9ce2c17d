import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { opacity, TARGET, useTheme } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  children?: ReactNode;
  /** How a press shows: shapes with a fill of their own fade, and the rest take a tint. */
  feedback?: 'tint' | 'fade';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** What every control is made of: a thumb-sized target that shows when it is pressed or disabled. */
export function Touchable({ role = 'button', feedback = 'tint', style, ...props }: TouchableProps) {
  const { colors } = useTheme();
  const whilePressed =
    feedback === 'tint' ? { backgroundColor: colors.sunken } : { opacity: opacity.pressed };
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        { minWidth: TARGET, minHeight: TARGET },
        props.disabled && { opacity: opacity.disabled },
        style,
        pressed && whilePressed,
      ]}
      {...props}
    />
  );
}
