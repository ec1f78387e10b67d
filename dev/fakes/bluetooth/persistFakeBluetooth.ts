import type {FakeBluetooth} from './FakeBluetooth';

const STORAGE_KEY = 'bluetooth';

interface StoredState {
  laserIndex: number;
  lightIndex: number;
  poweredIds: string[];
}

/** Keeps the same peripherals selected and switched on across a reload of the preview. */
export function persistFakeBluetooth(bluetooth: FakeBluetooth): void {
  const {lasers, lights, transport} = bluetooth;
  const json = sessionStorage.getItem(STORAGE_KEY);
  if (json) {
    const {laserIndex, lightIndex, poweredIds} = JSON.parse(json) as StoredState;
    bluetooth.laser = lasers[laserIndex];
    bluetooth.light = lights[lightIndex];
    transport.peripherals.forEach(peripheral =>
      peripheral.setPoweredOn(poweredIds.includes(peripheral.id)),
    );
  }
  window.addEventListener('pagehide', () => {
    const state: StoredState = {
      laserIndex: lasers.indexOf(bluetooth.laser),
      lightIndex: lights.indexOf(bluetooth.light),
      poweredIds: transport.peripherals.filter(({isPoweredOn}) => isPoweredOn).map(({id}) => id),
    };
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  });
}
