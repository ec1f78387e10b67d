import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/text/AppText';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {colors} from '../../theme/colors';
import {sizes} from '../../theme/metrics';

interface ToolButtonProps {
  label: string;
  icon: LucideIcon;
  /** Makes the button a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export const ToolButton = memo<ToolButtonProps>(({label, icon: Icon, isSelected, onPress}) => {
  const {isNarrow} = useScreenSizeClass();
  const color = isSelected ? colors.primary : colors.textSecondary;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.button}>
      <View style={[styles.icon, isSelected && styles.selectedIcon]}>
        <Icon size={22} color={color} />
      </View>
      {!isNarrow && (
        <AppText
          variant="captionMedium"
          color={color}
          maxFontSizeMultiplier={1.15}
          style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: 32,
    borderRadius: 16,
    backgroundColor: colors.surface,
  },
  selectedIcon: {backgroundColor: colors.primaryTint},
  label: {fontSize: 11, lineHeight: 16},
});
