import type {FC} from 'react';
import {NoAddOnsState} from '../../components/addOns/NoAddOnsState';
import {ADD_ON_ICONS} from '../../components/layout/addOnIcons';
import {MenuSheet} from '../../components/sheets/MenuSheet';
import {selectEnabledAddOns} from '../../core/settings.slice';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {useOpenAddOn} from '../../hooks/useOpenAddOn';
import {ROUTES} from '../../navigation/routes';

interface AddItemSheetProps {
  projectId: string;
  onClose: () => void;
}

export const AddItemSheet: FC<AddItemSheetProps> = ({projectId, onClose}) => {
  const navigation = useAppNavigation();
  const openAddOn = useOpenAddOn(projectId);
  const addOns = useAppSelector(selectEnabledAddOns);

  const options = addOns.map(addOn => ({
    ...ADD_ON_ICONS[addOn.id],
    label: addOn.name,
    description: addOn.description,
    onPress: () => {
      onClose();
      openAddOn(addOn);
    },
  }));

  const openSettings = () => {
    onClose();
    navigation.navigate(ROUTES.settings);
  };

  return (
    <MenuSheet title="Add to this project" options={options}>
      {addOns.length === 0 && <NoAddOnsState onSettingsPress={openSettings} />}
    </MenuSheet>
  );
};
