import type {FC} from 'react';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export const MarkupEditorScreen: FC = () => (
  <Screen>
    <ScreenHeader title="MarkupEditor" />
  </Screen>
);
