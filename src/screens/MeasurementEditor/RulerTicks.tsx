import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../theme/colors';

const TICK_SPACING_PT = 8;
const TICK_TOP_PT = 14;

interface RulerTicksProps {
  width: number;
}

export const RulerTicks = memo<RulerTicksProps>(({width}) => {
  const centerX = width / 2;
  const tickCountPerSide = Math.floor(centerX / TICK_SPACING_PT);
  const ticks = Array.from({length: 2 * tickCountPerSide + 1}, (_, index) => {
    const tickOffset = index - tickCountPerSide;
    return `M${centerX + tickOffset * TICK_SPACING_PT} ${TICK_TOP_PT}v${tickOffset % 5 === 0 ? 15 : 8}`;
  });

  return (
    <View>
      <Svg width={width} height={48}>
        <Path d={ticks.join('')} stroke={colors.textOnDark} strokeOpacity={0.55} />
        <Path d={`M${centerX} ${TICK_TOP_PT}v24`} stroke={colors.accent} strokeWidth={3} />
      </Svg>
    </View>
  );
});
