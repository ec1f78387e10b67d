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
        description="If the app goes wrong, send us the error and your phone’s model through Sentry, so we can fix it. Never project names, photos or readings."
        isOn={settings.crashReporting}
        onChange={crashReporting => dispatch(updateSettings({crashReporting}))}
      />
    </SettingsCard>
  );
};
