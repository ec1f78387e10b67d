import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Label} from '../../../domain/markup/layOutMarkup';
import {LABEL_METRICS} from '../../../domain/markup/markMetrics';
import {colors} from '../../../theme/colors';
import {AppText} from '../../text/AppText';
import {LengthText} from '../../text/LengthText';
import {getContrastColor} from './markColors';

interface LabelPlateProps extends Label {
  isSelected: boolean;
}

export const LabelPlate = memo<LabelPlateProps>(
  ({x, y, width, height, fontSize, maxLineCount, text, color, isNote, isSelected}) => {
    const {lineHeightEm, paddingXEm, paddingYEm} = LABEL_METRICS;
    const LabelText = isNote ? AppText : LengthText;
    return (
      <View testID="label-box" style={[styles.box, {left: x, top: y, width, height}]}>
        <View
          style={[
            styles.plate,
            isSelected && styles.selectedPlate,
            {
              paddingHorizontal: paddingXEm * fontSize,
              paddingVertical: paddingYEm * fontSize,
              borderRadius: (lineHeightEm / 2 + paddingYEm) * fontSize,
              backgroundColor: color,
            },
          ]}>
          <LabelText
            variant="bodyStrong"
            color={getContrastColor(color)}
            allowFontScaling={false}
            numberOfLines={maxLineCount}
            style={{fontSize, lineHeight: lineHeightEm * fontSize}}>
            {text}
          </LabelText>
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  box: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
  plate: {maxWidth: '100%'},
  selectedPlate: {boxShadow: `0 0 0 2px ${colors.surface}, 0 0 0 4px ${colors.primary}`},
});
