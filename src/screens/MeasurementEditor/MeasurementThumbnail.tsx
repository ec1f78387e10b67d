import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {ADD_ON_ICONS} from '../../components/layout/addOnIcons';
import {IconTile} from '../../components/layout/IconTile';
import {LengthText} from '../../components/text/LengthText';
import {formatLength} from '../../domain/length/formatLength';
import type {LengthUnit} from '../../domain/length/units';
import type {Reading} from '../../domain/measurement/measurementContent';
import {colors} from '../../theme/colors';

const SHOWN_READING_COUNT = 3;

interface MeasurementThumbnailProps {
  readings: readonly Reading[];
  lengthUnit: LengthUnit;
}

export const MeasurementThumbnail: FC<MeasurementThumbnailProps> = ({readings, lengthUnit}) => {
  if (readings.length === 0) {
    return <IconTile {...ADD_ON_ICONS.measurements} size={64} />;
  }
  return readings.slice(0, SHOWN_READING_COUNT).map((reading, index) => (
    <LengthText
      key={reading.id}
      variant={index === 0 ? 'title' : 'body'}
      color={index === 0 ? colors.text : colors.textSecondary}
      allowFontScaling={false}
      style={styles.value}>
      {formatLength(reading.valueMm, lengthUnit)}
    </LengthText>
  ));
};

const styles = StyleSheet.create({
  value: {textAlign: 'center'},
});
