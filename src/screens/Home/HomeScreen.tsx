import type {FC} from 'react';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export const HomeScreen: FC = () => (
  <Screen>
    <ScreenHeader title="Home" />
  </Screen>
);
