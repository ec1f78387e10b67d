import type {LightState} from '../domain/device';

/** Returns "Off", or "On" followed by `separator` and the brightness if the light reported one. */
export function formatLightState({on, brightness}: LightState, separator = ', '): string {
  if (!on) {
    return 'Off';
  }
  return brightness === null ? 'On' : `On${separator}${brightness}%`;
}
