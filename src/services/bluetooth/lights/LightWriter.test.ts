import {FakeGoveeLight} from '../../../../dev/fakes/bluetooth/FakeGoveeLight';
import {FakeHueLight} from '../../../../dev/fakes/bluetooth/FakeHueLight';
import {connectPeripherals, setLightAndWait} from '../../../../test/support/gateway';

let light;
beforeEach(() => {
  light = new FakeGoveeLight();
});

it('coalesces a drag into one write per 100 ms, ending with the final value', async () => {
  const {gateway} = await connectPeripherals(light);

  for (let brightness = 1; brightness <= 35; brightness += 1) {
    gateway.setLight(light.id, true, brightness);
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(light.receivedLevels).toEqual([1, 10, 20, 30, 35]);
});

it('sends the final value after an earlier write of the burst fails', async () => {
  const {gateway} = await connectPeripherals(light);
  light.shouldFailNextWrite = true;

  gateway.setLight(light.id, true, 20);
  await setLightAndWait(gateway, light, true, 60);

  expect(light.receivedLevels).toEqual([60]);
});

it('rejects when the final write fails', async () => {
  const {gateway} = await connectPeripherals(light);
  light.shouldFailNextWrite = true;

  await expect(setLightAndWait(gateway, light, true, 60)).rejects.toThrow('Injected write fault');
});

it('accepts a new request after a failure', async () => {
  const {gateway} = await connectPeripherals(light);
  light.shouldFailNextWrite = true;
  await Promise.allSettled([gateway.setLight(light.id, true, 60)]);

  await setLightAndWait(gateway, light, true, 60);

  expect(light.output.level).toBe(60);
});

it('rejects when the light does not answer the query', async () => {
  const {gateway} = await connectPeripherals(light);
  light.isResponsive = false;

  await expect(setLightAndWait(gateway, light, true, 60)).rejects.toThrow('No reply');
});

it('rejects when the light accepts the write but reports its old state', async () => {
  const hueLight = new FakeHueLight();
  const {gateway} = await connectPeripherals(hueLight);
  hueLight.isResponsive = false;

  await expect(setLightAndWait(gateway, hueLight, true, 60)).rejects.toThrow(
    'Light reported 30%; expected 60%',
  );
});
