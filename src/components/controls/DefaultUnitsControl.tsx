import type {FC} from 'react';
import {selectSettings, updateSettings} from '../../core/settings.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {SegmentedControl} from './SegmentedControl';

const OPTIONS = [
  {value: 'metric', label: 'Metric'},
  {value: 'imperial', label: 'Imperial'},
] as const;

/** Chooses the unit system that new items start in. */
export const DefaultUnitsControl: FC = () => {
  const dispatch = useAppDispatch();
  const {defaultUnits} = useAppSelector(selectSettings);
  return (
    <SegmentedControl
      label="Default units"
      options={OPTIONS}
      value={defaultUnits}
      onChange={unitSystem => dispatch(updateSettings({defaultUnits: unitSystem}))}
    />
  );
};
