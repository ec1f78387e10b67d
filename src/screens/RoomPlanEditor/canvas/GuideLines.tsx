import type {FC} from 'react';
import {Path} from 'react-native-svg';
import type {Size} from '../../../domain/geometry/point';
import type {Alignment} from '../../../domain/roomPlan/alignPoint';
import {colors} from '../../../theme/colors';

interface GuideLinesProps {
  alignment: Alignment;
  size: Size;
  opacity?: number;
}

/** Dashed lines across the canvas, on which a vertex makes a right angle. */
export const GuideLines: FC<GuideLinesProps> = ({alignment: {x, y}, size, opacity}) => (
  <Path
    d={(x === null ? '' : `M${x} 0V${size.height}`) + (y === null ? '' : `M0 ${y}H${size.width}`)}
    stroke={colors.primary}
    strokeOpacity={opacity}
    strokeDasharray="5 4"
  />
);
