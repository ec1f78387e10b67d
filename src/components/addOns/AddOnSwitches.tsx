import type {FC} from 'react';
import {selectSettings, setAddOnEnabled} from '../../core/settings.slice';
import {ADD_ON_IDS, ADD_ONS} from '../../domain/addOns';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {SwitchRow} from '../controls/SwitchRow';
import {ADD_ON_ICONS} from '../layout/addOnIcons';
import {IconTile} from '../layout/IconTile';

/** One switch per add-on, bound to the settings. The parent sets the gap between rows. */
export const AddOnSwitches: FC = () => {
  const dispatch = useAppDispatch();
  const {enabledAddOns} = useAppSelector(selectSettings);

  return ADD_ON_IDS.map(addOnId => (
    <SwitchRow
      key={addOnId}
      label={ADD_ONS[addOnId].name}
      description={ADD_ONS[addOnId].description}
      leading={<IconTile {...ADD_ON_ICONS[addOnId]} />}
      isOn={enabledAddOns.includes(addOnId)}
      onChange={isEnabled => dispatch(setAddOnEnabled({addOnId, isEnabled}))}
    />
  ));
};
