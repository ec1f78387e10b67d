import type {FC} from 'react';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export const MeasurementEditorScreen: FC = () => (
  <Screen>
    <ScreenHeader title="MeasurementEditor" />
  </Screen>
);
