import type {FC} from 'react';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export const ProjectDetailScreen: FC = () => (
  <Screen>
    <ScreenHeader title="ProjectDetail" />
  </Screen>
);
