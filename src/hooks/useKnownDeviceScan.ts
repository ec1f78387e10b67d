import {useEffect} from 'react';
import {useServices} from './useServices';

/** While `isActive`, reconnects each known device that advertises. Scans only if one is missing. */
export function useKnownDeviceScan(isActive: boolean): void {
  const {deviceGateway} = useServices();
  useEffect(
    () => (isActive ? deviceGateway.watchKnownDevices() : undefined),
    [deviceGateway, isActive],
  );
}
