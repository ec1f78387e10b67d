import {ROUTES} from '../navigation/routes';
import {useAppNavigation} from './useAppNavigation';

/** Returns a function that pushes Devices, or returns to it if it is already in the stack. */
export function useOpenDevices(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate(ROUTES.devices, undefined, {pop: true});
}
