import {selectLights, selectLightState} from '../core/devices.slice';
import {formatLightState} from '../utils/formatLightState';
import {useAppSelector} from './useAppStore';

/** Returns "On · 40%" or "Off" for the first connected light, or null if none is connected. */
export function useLightSummary(): string | null {
  return useAppSelector(state => {
    const light = selectLights(state).find(device => device.state === 'connected');
    const lightState = light && selectLightState(state, light.id);
    return lightState ? formatLightState(lightState, ' · ') : null;
  });
}
