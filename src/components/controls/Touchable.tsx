import {useId, useRef, type FC} from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {Point} from '../../domain/geometry/point';
import {isFallThroughTap, recordTap} from './doubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'onPressIn'> {
  onPress: () => void;
  /** Controls that share it, such as keypad keys, can be tapped in quick succession. */
  groupId?: string;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled looks. It ignores a tap that falls through. */
export const Touchable: FC<TouchableProps> = ({
  style,
  disabled,
  onPress,
  groupId,
  ...pressableProps
}) => {
  const instanceId = useId();
  const controlId = groupId ?? instanceId;
  // Null if a screen reader activates the control.
  const touchPointRef = useRef<Point>(null);

  const handlePressIn = ({nativeEvent}: GestureResponderEvent) => {
    touchPointRef.current = {x: nativeEvent.pageX, y: nativeEvent.pageY};
  };

  const handlePress = () => {
    const point = touchPointRef.current;
    if (point) {
      if (isFallThroughTap(controlId, point)) {
        return;
      }
      recordTap(controlId, point);
    }
    onPress();
  };

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
