import type {FC} from 'react';
import {ToolboxIllustration} from '../../components/illustrations/ToolboxIllustration';
import {selectSettings} from '../../core/settings.slice';
import {useAppSelector} from '../../hooks/useAppStore';

export const EnabledAddOnsIllustration: FC = () => {
  const {enabledAddOns} = useAppSelector(selectSettings);
  return <ToolboxIllustration checkedAddOnIds={enabledAddOns} />;
};
