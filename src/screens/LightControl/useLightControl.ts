import {useRef, useState} from 'react';
import {selectLightState} from '../../core/devices.slice';
import {getOutputLevelPct, type Device, type LightState} from '../../domain/device';
import {useAppSelector} from '../../hooks/useAppStore';
import {useServices} from '../../hooks/useServices';
import {showToast} from '../../utils/toasts';

const DEFAULT_LEVEL_PCT = 100;

interface LightControl {
  isOn: boolean;
  /** 0 while off; null if the light is on at an unreported level. */
  levelPct: number | null;
  reportedState: LightState | undefined;
  setPower: (isOn: boolean) => void;
  /** 0 switches the light off, and any other level switches it on. */
  setLevel: (levelPct: number) => void;
}

/** Returns the requested level while a write is in flight, and the reported level otherwise. */
export function useLightControl(light: Device): LightControl {
  const {deviceGateway} = useServices();
  const reportedState = useAppSelector(state => selectLightState(state, light.id));
  const [requestedPct, setRequestedPct] = useState<number | null>(null);
  const lastRequestIdRef = useRef(0);

  const requestLevel = async (newLevelPct: number) => {
    lastRequestIdRef.current += 1;
    const requestId = lastRequestIdRef.current;
    setRequestedPct(newLevelPct);
    const [result] = await Promise.allSettled([
      deviceGateway.setLight(light.id, newLevelPct > 0, newLevelPct),
    ]);
    if (requestId !== lastRequestIdRef.current) {
      return;
    }
    setRequestedPct(null);
    if (result.status === 'rejected') {
      showToast('error', `${light.name} didn’t take that change. Move closer and try again.`);
    }
  };

  const setLevel = (newLevelPct: number) => void requestLevel(newLevelPct);
  const levelPct = requestedPct ?? getOutputLevelPct(reportedState);
  return {
    isOn: levelPct !== 0,
    levelPct,
    reportedState,
    setPower: isOn => setLevel(isOn ? reportedState?.brightness || DEFAULT_LEVEL_PCT : 0),
    setLevel,
  };
}
