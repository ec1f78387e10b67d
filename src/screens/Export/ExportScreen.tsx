import type {FC} from 'react';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export const ExportScreen: FC = () => (
  <Screen>
    <ScreenHeader title="Export" />
  </Screen>
);
