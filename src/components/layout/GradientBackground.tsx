import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../../theme/colors';

interface GradientBackgroundProps {
  height: number;
}

/** White text keeps a contrast of 4.5:1 on the top half of `height`. */
export const GradientBackground = memo<GradientBackgroundProps>(({height}) => {
  const gradientId = useId();
  return (
    <View style={styles.layer}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.gradientStart} />
            <Stop offset={0.45} stopColor={colors.primary} />
            <Stop offset={0.72} stopColor={colors.gradientLight} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none'},
});
