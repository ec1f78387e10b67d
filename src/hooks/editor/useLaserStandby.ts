import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {selectIsLaserConnected} from '../../core/devices.slice';
import {useAppSelector} from '../useAppStore';
import {useKnownDeviceScan} from '../useKnownDeviceScan';
import {useServices} from '../useServices';

/** While the editor is focused, reconnects a laser that switches back on, and keeps the screen on while one is connected. */
export function useLaserStandby(): void {
  const {keepAwake} = useServices();
  const isFocused = useIsFocused();
  const isLaserConnected = useAppSelector(selectIsLaserConnected);
  useKnownDeviceScan(isFocused);

  useEffect(() => {
    if (isFocused && isLaserConnected) {
      keepAwake.setEnabled(true);
      return () => keepAwake.setEnabled(false);
    }
  }, [isFocused, isLaserConnected, keepAwake]);
}
