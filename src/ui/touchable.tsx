import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createAnimatedComponent, useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  /** Called with no argument, so that a function with optional parameters can be passed as it is. */
  onPress(): void;
  children: ReactNode;
}

/** The base of every control: it requires a name, has a role, and shows that it is pressed. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const restingOpacity = props.disabled ? 0.5 : 1;
  return (
    <AnimatedPressable
      {...props}
      role={role}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isPressed ? 0.7 : restingOpacity,
          transform: [{ scale: isPressed && !isMotionReduced ? 0.98 : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: isMotionReduced ? 0 : 120,
        },
      ]}
    />
  );
}
