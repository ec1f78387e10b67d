import {LASER_RANGE_MM} from '../domain/device';
import {formatLength} from '../domain/length/formatLength';
import type {LengthUnit} from '../domain/length/units';
import {getDisplayUnit} from '../domain/settings';
import type {DeviceNotice, Unsubscribe} from '../services/bluetooth/DeviceGateway';
import {showToast} from '../utils/toasts';
import {setGatewayStatus, setLightState} from './devices.slice';
import type {AppThunk} from './storeTypes';

function formatNotice({code, deviceName}: DeviceNotice, unit: LengthUnit): string {
  switch (code) {
    case 'outOfRange': {
      const minimum = formatLength(LASER_RANGE_MM.minimum, unit);
      const maximum = formatLength(LASER_RANGE_MM.maximum, unit);
      return `Reading discarded: it’s outside ${minimum} to ${maximum}. Measure again.`;
    }
    case 'wrongMode':
      return `That wasn’t a single distance. Switch ${deviceName} to length mode and measure again.`;
    case 'wrongUnit':
      return `That wasn’t a length in metres. Set ${deviceName} to metres and measure again.`;
    case 'measurementError':
      return `${deviceName} couldn’t measure. Hold it still, aim at a matt surface and try again.`;
    case 'lowBattery':
      return `The battery in ${deviceName} is low.`;
  }
}

/** Mirrors the gateway into the store and shows its notices, until the returned function is called. */
export function subscribeToDevices(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {deviceGateway}) => {
    const showNotice = (notice: DeviceNotice) => {
      const {settings} = getState();
      const message = formatNotice(notice, getDisplayUnit(settings, settings.defaultUnits));
      showToast(notice.code === 'lowBattery' ? 'info' : 'error', message);
    };
    const subscriptions = [
      deviceGateway.onStatus(status => dispatch(setGatewayStatus(status))),
      deviceGateway.onLightState(state => dispatch(setLightState(state))),
      deviceGateway.onNotice(showNotice),
    ];
    deviceGateway.restoreDevices(getState().knownDevices);
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
