import type {FC} from 'react';
import {DefaultUnitsControl} from '../../components/controls/DefaultUnitsControl';
import {Divider} from '../../components/layout/Divider';
import {selectSettings, updateSettings} from '../../core/settings.slice';
import {IMPERIAL_UNITS, METRIC_UNITS} from '../../domain/length/units';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {DisplayUnitControl} from './DisplayUnitControl';
import {SettingsCard} from './SettingsCard';

export const UnitsCard: FC = () => {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <SettingsCard title="Default units" description="For new items and project totals.">
      <DefaultUnitsControl />
      <Divider />
      <DisplayUnitControl
        label="Metric display"
        units={METRIC_UNITS}
        selectedUnit={settings.metricUnit}
        onChange={metricUnit => dispatch(updateSettings({metricUnit}))}
      />
      <DisplayUnitControl
        label="Imperial display"
        units={IMPERIAL_UNITS}
        selectedUnit={settings.imperialUnit}
        onChange={imperialUnit => dispatch(updateSettings({imperialUnit}))}
      />
    </SettingsCard>
  );
};
