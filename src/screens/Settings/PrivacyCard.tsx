import type {FC} from 'react';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {selectSettings, updateSettings} from '../../core/settings.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {SettingsCard} from './SettingsCard';

export const PrivacyCard: FC = () => {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <SettingsCard title="Privacy" description="Your work is kept on this phone, with no account.">
      <SwitchRow
        label="Crash reporting"
        description="If the app goes wrong, tell us where it failed, with the app and system versions, through Sentry. Never project names, photos or readings."
        isOn={settings.crashReporting}
        onChange={crashReporting => dispatch(updateSettings({crashReporting}))}
      />
    </SettingsCard>
  );
};
