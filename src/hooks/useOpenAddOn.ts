import type {AddOn} from '../domain/addOns';
import {EDITOR_ROUTES, ROUTES} from '../navigation/routes';
import {useAppNavigation} from './useAppNavigation';

/** Returns a function that starts a new item of an add-on in `projectId`, or opens Light control. */
export function useOpenAddOn(projectId?: string): (addOn: AddOn) => void {
  const navigation = useAppNavigation();
  return ({itemType}) => {
    if (itemType === null) {
      navigation.navigate(ROUTES.lightControl);
    } else {
      navigation.navigate(EDITOR_ROUTES[itemType], {projectId});
    }
  };
}
