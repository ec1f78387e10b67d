import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {AppText} from '../../components/text/AppText';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/metrics';

// In viewBox units, with the origin at the centre.
const RING = {r: 84, strokeWidth: 14, fill: 'none'};
const RING_CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface BrightnessGaugeProps {
  label: string;
  levelPct: number;
  isLit: boolean;
}

export const BrightnessGauge: FC<BrightnessGaugeProps> = ({label, levelPct, isLit}) => {
  const diameterPt = useScreenSizeClass().isShort ? 150 : 248;
  const fontSize = diameterPt * 0.2;
  const Icon = isLit ? Lightbulb : LightbulbOff;

  return (
    <View style={styles.area}>
      <View>
        <View style={[StyleSheet.absoluteFill, styles.glow, {opacity: levelPct / 100}]} />
        <Svg viewBox="-100 -100 200 200" width={diameterPt} height={diameterPt}>
          <Circle r={100} fill={colors.surface} />
          <Circle r={RING.r} fill={colors.header} />
          <Circle {...RING} stroke={colors.border} />
          {levelPct > 0 && (
            <Circle
              {...RING}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(RING_CIRCUMFERENCE * levelPct) / 100, RING_CIRCUMFERENCE]}
              transform="rotate(-90)"
            />
          )}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.centre]}>
          <Icon size={fontSize} color={isLit ? colors.accent : colors.textSecondaryOnDark} />
          <AppText
            variant="display"
            color={colors.textOnDark}
            allowFontScaling={false}
            style={{fontSize, lineHeight: fontSize * 1.3}}>
            {label}
          </AppText>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  area: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  glow: {borderRadius: radii.pill, boxShadow: `0 0 70px 16px ${colors.warningTint}`},
  centre: {alignItems: 'center', justifyContent: 'center'},
});
