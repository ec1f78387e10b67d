import {useIsFocused} from '@react-navigation/native';
import {useEffect, useReducer} from 'react';
import {useKnownDeviceScan} from '../../hooks/useKnownDeviceScan';
import {useServices} from '../../hooks/useServices';

/** Searches whenever the screen gains focus with Bluetooth ready. Returns a function that searches again. */
export function useDeviceSearch(isBluetoothReady: boolean): () => void {
  const {deviceGateway} = useServices();
  const isActive = useIsFocused() && isBluetoothReady;
  const [restartCount, restartSearch] = useReducer((count: number) => count + 1, 0);

  useKnownDeviceScan(isActive);
  useEffect(
    () => (isActive ? deviceGateway.scan() : undefined),
    [deviceGateway, isActive, restartCount],
  );
  return restartSearch;
}
