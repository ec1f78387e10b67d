import {act} from '@testing-library/react-native';
import {advanceTime} from './interactions';

// Longer than the gateway's duplicate window.
const READING_INTERVAL_MS = 400;

/** Grants the permission, scans and connects `peripheral`, without navigating. Call it after renderApp. */
export async function connectPeripheral({deviceGateway}, peripheral) {
  let stopScan;
  peripheral.setPoweredOn(true);
  await act(async () => {
    await deviceGateway.requestPermission();
    stopScan = deviceGateway.scan();
  });
  await advanceTime();
  await act(async () => {
    stopScan();
    await deviceGateway.connect(peripheral.id);
  });
}

export function connectLaser(services) {
  return connectPeripheral(services, services.bluetooth.laser);
}

/** Sends each of `valuesMm` as Bosch protocol bytes in one tick, then lets the duplicate window pass. */
export async function emitReadings(services, valuesMm) {
  await act(async () => valuesMm.forEach(valueMm => services.bluetooth.laser.sendReading(valueMm)));
  await advanceTime(READING_INTERVAL_MS);
}

export function emitReading(services, valueMm) {
  return emitReadings(services, [valueMm]);
}
