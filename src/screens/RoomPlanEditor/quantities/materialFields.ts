import {getPaintCoverageSymbol} from '../../../components/quantities/describeQuantities';
import {AREA_UNIT_SYMBOLS} from '../../../domain/length/formatArea';
import {MM2_PER_AREA_UNIT, type UnitSystem} from '../../../domain/length/units';
import type {FlooringInputs, PaintInputs} from '../../../domain/quantities/quantityInputs';
import {getPaintCoverageUnit} from '../../../domain/quantities/quantityUnits';

export interface MaterialField<Name extends string> {
  name: Name;
  label: string;
  unitSymbol: string;
  /** The stored value that corresponds to a typed 1. */
  storedUnitSize: number;
  defaultText: string;
  minimum: number;
  maximum: number;
  isInteger?: boolean;
}

// Below 1000, so that the comma in "2,131" can only be a decimal separator.
const MAX_COVERAGE = 999;

export function getFlooringFields(unitSystem: UnitSystem): MaterialField<keyof FlooringInputs>[] {
  const unitSymbol = AREA_UNIT_SYMBOLS[unitSystem];
  return [
    {
      name: 'packCoverageMm2',
      label: `One pack covers (${unitSymbol})`,
      unitSymbol,
      storedUnitSize: MM2_PER_AREA_UNIT[unitSystem],
      defaultText: '',
      minimum: 0.01,
      maximum: MAX_COVERAGE,
    },
    {
      name: 'wastePct',
      label: 'Waste (%)',
      unitSymbol: '%',
      storedUnitSize: 1,
      defaultText: '10',
      minimum: 0,
      maximum: 100,
    },
  ];
}

export function getPaintFields(unitSystem: UnitSystem): MaterialField<keyof PaintInputs>[] {
  const unitSymbol = getPaintCoverageSymbol(unitSystem);
  return [
    {
      name: 'coverageMm2PerLitre',
      label: `Coverage on the tin (${unitSymbol})`,
      unitSymbol,
      storedUnitSize: getPaintCoverageUnit(unitSystem),
      defaultText: unitSystem === 'metric' ? '10' : '400',
      minimum: 0.1,
      maximum: MAX_COVERAGE,
    },
    {
      name: 'coatCount',
      label: 'Coats',
      unitSymbol: 'coats',
      storedUnitSize: 1,
      defaultText: '2',
      minimum: 1,
      maximum: 10,
      isInteger: true,
    },
  ];
}
