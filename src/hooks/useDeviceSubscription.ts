import {useEffect} from 'react';
import {AppState} from 'react-native';
import {subscribeToDevices} from '../core/device.thunks';
import {useAppDispatch} from './useAppStore';
import {useServices} from './useServices';

/** Connects the gateway to the store and to the app's foreground state. Call it once, at the root. */
export function useDeviceSubscription(): void {
  const dispatch = useAppDispatch();
  const {deviceGateway, crashReporter} = useServices();

  useEffect(() => dispatch(subscribeToDevices()), [dispatch]);

  useEffect(() => {
    const enterForeground = () => {
      deviceGateway.enterForeground().catch(error => crashReporter.capture(error));
    };
    enterForeground();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        enterForeground();
      } else if (appState === 'background') {
        deviceGateway.enterBackground();
      }
    });
    return () => subscription.remove();
  }, [deviceGateway, crashReporter]);
}
