import type {FC} from 'react';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export const SettingsScreen: FC = () => (
  <Screen>
    <ScreenHeader title="Settings" />
  </Screen>
);
