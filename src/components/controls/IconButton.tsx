import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import {radii, shadows, sizes} from '../../theme/metrics';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: string;
  /** Draws a white disc behind the icon, for use over a canvas. */
  isRaised?: boolean;
  isDisabled?: boolean;
}

export const IconButton = memo<IconButtonProps>(
  ({icon: Icon, label, onPress, color = colors.text, isRaised, isDisabled}) => {
    const button = (
      <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
        <Icon size={isRaised ? sizes.smallIcon : sizes.icon} color={color} />
      </Touchable>
    );
    // The disc is a separate view, because on Android a canvas gesture passes through a disabled one.
    return isRaised ? <View style={styles.disc}>{button}</View> : button;
  },
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {borderRadius: radii.pill, backgroundColor: colors.surface, boxShadow: shadows.control},
});
