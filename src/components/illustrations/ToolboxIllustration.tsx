import type {FC} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import type {AddOnId} from '../../domain/addOns';
import {colors} from '../../theme/colors';
import {CardShape} from './CardShape';
import {Illustration} from './Illustration';
import {KitchenShape} from './KitchenShape';
import {materialColors} from './materialColors';
import {RoomShape} from './RoomShape';
import {TapeMeasureShape} from './TapeMeasureShape';
import {WorkLightShape} from './WorkLightShape';

const CARDS = [
  {
    addOnId: 'measurements',
    angleDeg: -21,
    Shape: TapeMeasureShape,
    transform: 'translate(10 30) scale(0.9)',
  },
  {addOnId: 'markup', angleDeg: -7, Shape: KitchenShape, transform: 'translate(4 4) scale(0.4)'},
  {addOnId: 'roomplan', angleDeg: 7, Shape: RoomShape, transform: 'translate(13 20) scale(0.45)'},
  {addOnId: 'light', angleDeg: 21, Shape: WorkLightShape, transform: 'translate(15 18) scale(0.9)'},
] as const;

const CheckBadge: FC = () => (
  <G transform="translate(42 -2)" stroke={colors.surface} strokeWidth={2.5}>
    <Circle r={12} fill={colors.success} />
    <Path d="M-5 0l3.5 4L5-4" fill="none" />
  </G>
);

const Toolbox: FC = () => (
  <>
    <Rect x={30} y={202} width={310} height={16} rx={8} fill={materialColors.shadow} />
    <Path d="M36 136h298l-7 62q-2 12-14 12H57q-12 0-14-12z" fill={colors.header} />
    <Rect x={28} y={118} width={314} height={24} rx={9} fill={colors.accent} />
    <Path d="M90 136v16M280 136v16" stroke={colors.border} strokeWidth={14} />
    <Path
      d="M155 166v8q0 7 7 7h46q7 0 7-7v-8"
      fill="none"
      stroke={colors.textSecondary}
      strokeWidth={6}
    />
  </>
);

interface ToolboxIllustrationProps {
  checkedAddOnIds?: readonly AddOnId[];
}

/** A toolbox that holds one card per add-on. */
export const ToolboxIllustration: FC<ToolboxIllustrationProps> = ({checkedAddOnIds = []}) => (
  <Illustration viewBox="0 0 370 222">
    {CARDS.map(({addOnId, angleDeg, Shape, transform}) => (
      <CardShape
        key={addOnId}
        width={84}
        height={100}
        radius={12}
        transform={`rotate(${angleDeg} 185 400) translate(143 20)`}>
        <G transform={transform}>
          <Shape />
        </G>
        {checkedAddOnIds.includes(addOnId) && <CheckBadge />}
      </CardShape>
    ))}
    <Toolbox />
  </Illustration>
);
