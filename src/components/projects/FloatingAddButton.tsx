import Plus from 'lucide-react-native/icons/plus';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {shadows, sizes, spacing} from '../../theme/metrics';
import {Button} from '../controls/Button';

/** The bottom padding with which a list's last row scrolls clear of the button. */
export const FLOATING_BUTTON_CLEARANCE_PT = sizes.mainAction + 2 * spacing.lg;

interface FloatingAddButtonProps {
  label: string;
  /** The safe-area inset, on a screen that has no tab bar. */
  bottomInset?: number;
  onPress: () => void;
}

export const FloatingAddButton: FC<FloatingAddButtonProps> = ({
  label,
  bottomInset = 0,
  onPress,
}) => (
  <Button
    label={label}
    icon={Plus}
    onPress={onPress}
    style={[styles.button, {bottom: bottomInset + spacing.lg}]}
  />
);

const styles = StyleSheet.create({
  button: {position: 'absolute', right: spacing.lg, boxShadow: shadows.floating},
});
