import type {LucideIcon} from 'lucide-react-native';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {colors} from '../../theme/colors';
import {radii, sizes} from '../../theme/metrics';
import {Touchable} from '../controls/Touchable';
import {AppText} from '../text/AppText';

interface KeypadKeyProps {
  kind: 'digit' | 'function' | 'fraction';
  /** With an icon, the accessible name only. */
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export const KeypadKey: FC<KeypadKeyProps> = ({kind, label, icon: Icon, onPress}) => {
  const {isShort} = useScreenSizeClass();
  const color = kind === 'function' ? colors.primary : colors.text;
  return (
    <Touchable
      groupId="keypad"
      aria-label={label}
      onPress={onPress}
      style={[styles.key, styles[kind], isShort && styles.shortKey]}>
      {Icon ? (
        <Icon color={color} />
      ) : (
        <AppText
          variant={kind === 'function' ? 'bodyStrong' : 'bodyMedium'}
          color={color}
          style={kind === 'digit' && styles.digitLabel}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    flexBasis: sizes.touchTarget,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.panel,
  },
  shortKey: {height: sizes.touchTarget},
  digit: {backgroundColor: colors.background},
  function: {backgroundColor: colors.primaryTint},
  fraction: {height: 48, borderWidth: 1, borderColor: colors.border},
  digitLabel: {fontSize: 22, lineHeight: 30},
});
