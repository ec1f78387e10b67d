import type {FC} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled looks. */
export const Touchable: FC<TouchableProps> = ({style, disabled, ...pressableProps}) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
