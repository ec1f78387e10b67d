import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {selectIsLaserConnected} from '../core/devices.slice';
import type {LaserReading} from '../domain/device';
import type {MeasuredLength} from '../domain/length/measuredLength';
import {useAppSelector} from './useAppStore';
import {useLatestCallback} from './useLatestCallback';
import {useOpenDevices} from './useOpenDevices';
import {useSerialHandler} from './useSerialHandler';
import {useServices} from './useServices';

interface LaserReadingOptions {
  /** Readings are received only while this is true and the screen is focused. */
  isEnabled: boolean;
  /** Whether a reading is recorded with no tap. */
  hasEmptyTarget: boolean;
  /** Records a length. It always sees the state left by the previous call, even in a burst. */
  onLength: (length: MeasuredLength) => void;
}

export interface LaserControls {
  /** True from "Take from device" until the next reading or Cancel. */
  isWaiting: boolean;
  /** The latest reading, if it had no target or the driver could not confirm it. */
  lastReading: MeasuredLength | null;
  /** Waits for the next reading, or opens Devices if no laser is connected. */
  requestReading: () => void;
  cancelRequest: () => void;
  acceptLastReading: () => void;
  dismissLastReading: () => void;
}

export function useLaserReading({
  isEnabled,
  hasEmptyTarget,
  onLength,
}: LaserReadingOptions): LaserControls {
  const {deviceGateway, haptics} = useServices();
  const openDevices = useOpenDevices();
  const isFocused = useIsFocused();
  const isLaserConnected = useAppSelector(selectIsLaserConnected);
  const [isWaiting, setIsWaiting] = useState(false);
  const [lastReading, setLastReading] = useState<MeasuredLength | null>(null);

  const recordLength = useLatestCallback((length: MeasuredLength) => {
    setIsWaiting(false);
    setLastReading(null);
    haptics.playTick();
    onLength(length);
  });

  const handleReading = useSerialHandler(({deviceId, valueMm, isConfirmed}: LaserReading) => {
    const length: MeasuredLength = {valueMm, source: 'laser', deviceId, entryUnitSystem: null};
    if (isConfirmed && (isWaiting || hasEmptyTarget)) {
      recordLength(length);
    } else {
      setLastReading(length);
    }
  });

  useEffect(() => {
    if (isEnabled && isFocused) {
      return deviceGateway.onReading(handleReading);
    }
  }, [isEnabled, isFocused, deviceGateway, handleReading]);

  const requestReading = useLatestCallback(() =>
    isLaserConnected ? setIsWaiting(true) : openDevices(),
  );

  return useMemo(
    () => ({
      isWaiting,
      lastReading,
      requestReading,
      cancelRequest: () => setIsWaiting(false),
      acceptLastReading: () => lastReading && recordLength(lastReading),
      dismissLastReading: () => setLastReading(null),
    }),
    [isWaiting, lastReading, requestReading, recordLength],
  );
}
