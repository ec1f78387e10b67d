import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {getMidpoint, getSegmentLength} from '../../../domain/geometry/segment';
import {LengthText} from '../../text/LengthText';
import type {PlanLabel} from './planLabel';

interface LabelTextProps {
  label: PlanLabel;
  color: string;
  /** Layout units per plan unit. */
  scale: number;
}

export const LabelText: FC<LabelTextProps> = ({label: {text, fontSize, plate}, color, scale}) => {
  const center = getMidpoint(plate);
  // Wider than the plate, so that the text cannot wrap if its width was underestimated.
  const width = getSegmentLength(plate) + 4 * plate.radius;
  const height = fontSize * 1.5;
  const angleRad = Math.atan2(plate.end.y - plate.start.y, plate.end.x - plate.start.x);
  return (
    <View
      style={[
        styles.frame,
        {
          left: (center.x - width / 2) * scale,
          top: (center.y - height / 2) * scale,
          width: width * scale,
          transform: [{rotate: `${angleRad.toFixed(3)}rad`}],
        },
      ]}>
      <LengthText
        variant="bodyStrong"
        color={color}
        allowFontScaling={false}
        style={[styles.text, {fontSize: fontSize * scale, lineHeight: height * scale}]}>
        {text}
      </LengthText>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {position: 'absolute'},
  text: {textAlign: 'center'},
});
