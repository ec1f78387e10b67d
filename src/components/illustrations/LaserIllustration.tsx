import type {FC} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {selectSettings} from '../../core/settings.slice';
import {formatLength} from '../../domain/length/formatLength';
import type {LengthUnit} from '../../domain/length/units';
import {useAppSelector} from '../../hooks/useAppStore';
import {useDisplayUnit} from '../../hooks/useDisplayUnit';
import {colors} from '../../theme/colors';
import {CardShape} from './CardShape';
import {FigureText} from './FigureText';
import {Illustration} from './Illustration';
import {LengthPlate} from './LengthPlate';
import {materialColors} from './materialColors';

const LASER_VALUE_MM = 2413;

const PHONE_READINGS = [
  {label: 'Height', valueMm: 1981},
  {label: 'Depth', valueMm: 762},
  {label: 'Width', valueMm: LASER_VALUE_MM},
];

interface ReadoutProps {
  unit: LengthUnit;
}

const Phone: FC<ReadoutProps> = ({unit}) => (
  <CardShape width={140} height={216} radius={26} transform="translate(170 4) rotate(5)">
    <Path d="M6 26Q6 6 26 6h88q20 0 20 20v48q0 16-16 16H22Q6 90 6 74z" fill={colors.header} />
    <Path d="M58 18h24" stroke={materialColors.rubber} strokeWidth={8} />
    <FigureText x={70} y={63} fontSize={24} fill={colors.textOnDark}>
      {formatLength(LASER_VALUE_MM, unit)}
    </FigureText>
    <Rect x={8} y={162} width={124} height={28} rx={12} fill={colors.primaryTint} />
    {PHONE_READINGS.map(({label, valueMm}, index) => (
      <G key={label} transform={`translate(0 ${118 + index * 31})`}>
        <FigureText x={17} fontSize={11} textAnchor="start" fill={colors.textSecondary}>
          {label}
        </FigureText>
        <FigureText x={123} fontSize={12} textAnchor="end">
          {formatLength(valueMm, unit)}
        </FigureText>
      </G>
    ))}
    <Path d="M17 130h106" stroke={colors.border} />
    <Path d="M52 205h36" stroke={colors.border} strokeWidth={4} />
  </CardShape>
);

const Laser: FC<ReadoutProps> = ({unit}) => (
  <G transform="translate(8 242)">
    <Rect y={6} width={142} height={62} rx={18} fill={materialColors.shadow} />
    <Rect x={134} y={19} width={14} height={24} rx={4} fill={colors.header} />
    <Rect width={140} height={62} rx={18} fill={colors.accent} />
    <Rect x={7} y={7} width={126} height={48} rx={12} fill={colors.header} />
    <Path d="M20 21v3M20 38v3" stroke={colors.textSecondary} strokeWidth={9} />
    <Circle cx={44} cy={31} r={12} fill={materialColors.laserBeam} />
    <Path d="M41 26l8 5-8 5z" fill={colors.surface} />
    <Rect x={63} y={15} width={63} height={32} rx={6} fill={materialColors.sky} />
    <FigureText x={94.5} y={35.5} fontSize={12}>
      {formatLength(LASER_VALUE_MM, unit)}
    </FigureText>
  </G>
);

const BrickWall: FC = () => (
  <G transform="translate(332 176)">
    <Rect width={32} height={140} rx={4} fill={materialColors.terracotta} />
    <Path
      d="M1 20h30M1 40h30M1 60h30M1 80h30M1 100h30M1 120h30M16 20v20M16 60v20M16 100v20"
      stroke={materialColors.plaster}
      strokeWidth={2}
    />
  </G>
);

const Beam: FC = () => (
  <G stroke={materialColors.laserBeam}>
    <Path d="M156 273h176" stroke={colors.surface} strokeOpacity={0.4} strokeWidth={8} />
    <Path d="M156 273h176" strokeWidth={3} />
    <Circle cx={332} cy={273} r={5.5} fill={colors.surface} strokeWidth={4} />
  </G>
);

const BluetoothLink: FC = () => (
  <G transform="translate(88 132)" fill="none">
    <Path
      d="M-16 98Q-22 40 0 0t62-62"
      stroke={colors.surface}
      strokeWidth={4}
      strokeDasharray="0.1 11"
    />
    <Circle r={50} fill={colors.fillOnDark} />
    <Circle r={38} fill={colors.fillOnDark} />
    <Circle r={26} fill={colors.surface} />
    <Path d="M-7-7L7 7l-7 7v-28l7 7L-7 7" stroke={colors.primary} strokeWidth={3} />
  </G>
);

/** A laser that measures to a wall and sends the reading to a phone, in the chosen units. */
export const LaserIllustration: FC = () => {
  const {defaultUnits} = useAppSelector(selectSettings);
  const unit = useDisplayUnit(defaultUnits);

  return (
    <Illustration viewBox="0 0 370 320">
      <BluetoothLink />
      <Phone unit={unit} />
      <BrickWall />
      <Beam />
      <Laser unit={unit} />
      <LengthPlate
        text={formatLength(LASER_VALUE_MM, unit)}
        transform="translate(242 273) scale(1.4)"
      />
    </Illustration>
  );
};
