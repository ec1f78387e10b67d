import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../theme/colors';
import {GradientBackground} from './GradientBackground';

interface ScreenProps {
  /** Replaces the gradient with a near-black background, for photos. */
  isDark?: boolean;
  /** Measured from the top safe-area inset. */
  gradientHeight?: number;
  children: ReactNode;
}

export const Screen: FC<ScreenProps> = ({isDark, gradientHeight = 490, children}) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, isDark && styles.darkScreen]}>
      {!isDark && <GradientBackground height={insets.top + gradientHeight} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
  darkScreen: {backgroundColor: colors.photoBackground},
});
