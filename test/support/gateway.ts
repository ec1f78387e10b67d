import {FakeBleTransport} from '../../dev/fakes/bluetooth/FakeBleTransport';
import {FakePermissions} from '../../dev/fakes/FakePermissions';
import {BleDeviceGateway} from '../../src/services/bluetooth/BleDeviceGateway';

/** Returns a gateway with `peripherals` in range, under fake timers, and lists of what it emits. */
export function createGateway(...peripherals) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const transport = new FakeBleTransport(peripherals);
  const permissions = new FakePermissions();
  const gateway = new BleDeviceGateway(transport, permissions);
  const readings = [];
  const valuesMm = [];
  const noticeCodes = [];
  const lightStates = [];
  gateway.onReading(reading => {
    readings.push(reading);
    valuesMm.push(reading.valueMm);
  });
  gateway.onNotice(notice => noticeCodes.push(notice.code));
  gateway.onLightState(state => lightStates.push(state));
  const getDevice = () => gateway.getStatus().devices[0];
  return {gateway, transport, permissions, readings, valuesMm, noticeCodes, lightStates, getDevice};
}

/** Also grants the permission and completes a search. */
export async function discoverPeripherals(...peripherals) {
  const fixture = createGateway(...peripherals);
  await fixture.gateway.requestPermission();
  const stopScan = fixture.gateway.scan();
  await jest.advanceTimersByTimeAsync(10);
  stopScan();
  return fixture;
}

/** Also starts a connection to each peripheral. One that needs no delay is connected on return. */
export async function connectPeripherals(...peripherals) {
  const fixture = await discoverPeripherals(...peripherals);
  peripherals.forEach(peripheral => fixture.gateway.connect(peripheral.id));
  await jest.advanceTimersByTimeAsync(0);
  return fixture;
}

/** Calls `setLight` and advances the clock until it settles. */
export async function setLightAndWait(gateway, light, on, brightness) {
  const result = gateway.setLight(light.id, on, brightness);
  await Promise.allSettled([result, jest.advanceTimersByTimeAsync(5000)]);
  return result;
}
