import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {buttonRowStyles} from '../../../components/controls/buttonRowStyles';
import type {Point} from '../../../domain/geometry/point';
import {flipHorizontally, rotateQuarterTurn} from '../../../domain/roomPlan/roomTemplates';
import {SecondaryButton} from './SecondaryButton';

interface TransformButtonsProps {
  onTransform: (transformPoint: (point: Point) => Point) => void;
  /** Further buttons in the same row. */
  children?: ReactNode;
}

export const TransformButtons: FC<TransformButtonsProps> = ({onTransform, children}) => (
  <View style={buttonRowStyles.row}>
    <SecondaryButton
      label="Rotate"
      icon={RotateCw}
      onPress={() => onTransform(rotateQuarterTurn)}
    />
    <SecondaryButton
      label="Flip"
      icon={FlipHorizontal2}
      onPress={() => onTransform(flipHorizontally)}
    />
    {children}
  </View>
);
