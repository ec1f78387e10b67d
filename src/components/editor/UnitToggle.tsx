import {memo} from 'react';
import type {UnitSystem} from '../../domain/length/units';
import {useDisplayUnit} from '../../hooks/useDisplayUnit';
import {SegmentedControl, type Backdrop} from '../controls/SegmentedControl';

interface UnitToggleProps {
  unitSystem: UnitSystem;
  onChange: (unitSystem: UnitSystem) => void;
  backdrop: Backdrop;
}

export const UnitToggle = memo<UnitToggleProps>(({unitSystem, onChange, backdrop}) => {
  const options = [
    {value: 'metric', label: useDisplayUnit('metric')},
    {value: 'imperial', label: useDisplayUnit('imperial')},
  ] as const;
  return (
    <SegmentedControl
      label="Units"
      options={options}
      value={unitSystem}
      onChange={onChange}
      backdrop={backdrop}
    />
  );
});
