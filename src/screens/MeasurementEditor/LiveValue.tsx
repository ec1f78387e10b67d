import type {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/text/AppText';
import {LengthText} from '../../components/text/LengthText';
import {formatLength} from '../../domain/length/formatLength';
import {isMetricUnit, type LengthUnit} from '../../domain/length/units';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {colors} from '../../theme/colors';
import {textVariants} from '../../theme/fonts';
import {spacing} from '../../theme/metrics';
import {RulerTicks} from './RulerTicks';

/** The width of the longest value, 648' 10 15/16", in multiples of the font size. */
const MAX_VALUE_WIDTH_EM = 5.9;

interface LiveValueProps {
  valueMm: number;
  lengthUnit: LengthUnit;
}

export const LiveValue: FC<LiveValueProps> = ({valueMm, lengthUnit}) => {
  const {width: windowWidth} = useWindowDimensions();
  const {isShort} = useScreenSizeClass();
  const fontSize = Math.min(textVariants.display.fontSize, windowWidth / MAX_VALUE_WIDTH_EM);
  const lineHeight = fontSize * 1.25;
  const text = formatLength(valueMm, lengthUnit);
  const [numberText, unitText] = isMetricUnit(lengthUnit) ? text.split(' ') : [text];
  useAnnouncement(valueMm > 0 ? text : null);

  return (
    <>
      <View
        accessible
        role="status"
        aria-label={`Current reading: ${text}`}
        style={[styles.row, {height: lineHeight}]}>
        <LengthText
          variant="display"
          color={colors.textOnDark}
          allowFontScaling={false}
          style={{fontSize, lineHeight}}>
          {numberText}
        </LengthText>
        {unitText !== undefined && (
          <AppText color={colors.textOnDark} allowFontScaling={false} style={styles.unit}>
            {unitText}
          </AppText>
        )}
      </View>
      {!isShort && <RulerTicks width={windowWidth} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: spacing.sm},
  unit: {fontSize: 28, lineHeight: 36},
});
