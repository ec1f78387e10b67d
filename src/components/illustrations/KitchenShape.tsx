import {useId, type FC} from 'react';
import {Circle, ClipPath, Defs, G, Path, Rect} from 'react-native-svg';
import {colors} from '../../theme/colors';
import {materialColors} from './materialColors';

const {plaster, tileJoint, cream, sky, leaf, leafShade, oak, oakShade} = materialColors;
const {floor, cabinet, cabinetShade, brass, terracotta} = materialColors;

const TiledWall: FC = () => (
  <>
    <Rect width={190} height={230} fill={plaster} />
    <Rect y={92} width={190} height={40} fill={cream} />
    <Path d="M0 92h190M0 105h190M0 118h190" stroke={tileJoint} />
    <Path
      d="M12 98.5h190M0 111.5h190M12 124.5h190"
      stroke={tileJoint}
      strokeWidth={13}
      strokeDasharray="1 23"
      strokeLinecap="butt"
    />
  </>
);

const Window: FC = () => (
  <>
    <Rect x={70} y={16} width={106} height={80} fill={sky} />
    <Path d="M70 96V72q10-18 24-6 12-16 28-2 14-22 32-6 14-6 22 6v32z" fill={leaf} />
    <Path d="M70 96V86q14-14 28-2 16-16 32-2 22-18 46 0v14z" fill={leafShade} />
    <Path d="M70 16h106v80H70zM123 16v80" fill="none" stroke={colors.surface} strokeWidth={5} />
    <Rect x={64} y={96} width={118} height={5} rx={2} fill={tileJoint} />
  </>
);

const Cabinets: FC = () => (
  <>
    <Path d="M-2 8h54v74H-2zM6 16h38v58H6z" fill={cream} stroke={tileJoint} strokeWidth={1.5} />
    <Rect y={138} width={190} height={66} fill={cabinet} />
    <Path
      d="M62 138v66M124 138v66M8 147h46v48H8zM70 147h46v48H70zM132 147h50v48h-50z"
      fill="none"
      stroke={cabinetShade}
      strokeWidth={1.5}
    />
    <Rect y={202} width={190} height={8} fill={cabinetShade} />
    <Path d="M48 58v14M23 154h16M85 154h16M149 154h16" stroke={brass} strokeWidth={2.5} />
    <Rect y={130} width={190} height={9} fill={oak} />
    <Path d="M0 139h190" stroke={oakShade} strokeWidth={2} />
  </>
);

const TapAndPlant: FC = () => (
  <>
    <Path
      d="M134 129v-20a8 8 0 0 0-16 0v3M134 122h8"
      fill="none"
      stroke={brass}
      strokeWidth={3.5}
    />
    <Path d="M102 130h48" stroke={colors.borderStrong} strokeWidth={3} />
    <Circle cx={20} cy={110} r={7} fill={leafShade} />
    <Circle cx={31} cy={110} r={7} fill={leafShade} />
    <Circle cx={25} cy={104} r={8} fill={leaf} />
    <Path d="M16 115h19l-3 15H19z" fill={terracotta} />
  </>
);

/** A kitchen wall that stands for a site photo, 190 × 230 with rounded corners. */
export const KitchenShape: FC = () => {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={190} height={230} rx={20} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <TiledWall />
        <Window />
        <Rect y={210} width={190} height={20} fill={floor} />
        <Cabinets />
        <TapAndPlant />
      </G>
    </>
  );
};
