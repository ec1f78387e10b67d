import {createGateway} from '../../../test/support/gateway';

it('does not touch the radio before the permission is granted', async () => {
  const {gateway, transport} = createGateway();
  const monitorRadioState = jest.spyOn(transport, 'monitorRadioState');

  await gateway.enterForeground();
  gateway.scan();
  await jest.advanceTimersByTimeAsync(1000);

  expect(monitorRadioState).not.toHaveBeenCalled();
  expect(transport.scanMode).toBeNull();
});

it.each([
  ['requestable', 'poweredOn', 'permissionRequired'],
  ['denied', 'poweredOn', 'permissionDenied'],
  ['unavailable', 'poweredOn', 'unsupported'],
  ['granted', 'unknown', 'checking'],
  ['granted', 'unauthorized', 'permissionDenied'],
  ['granted', 'unsupported', 'unsupported'],
  ['granted', 'poweredOff', 'poweredOff'],
  ['granted', 'poweredOn', 'ready'],
])(
  'maps permission %s and radio %s to %s',
  async (permission, radioState, expectedAvailability) => {
    const {gateway, transport, permissions} = createGateway();
    permissions.setStatus('bluetooth', permission);
    transport.setRadioState(radioState);

    await gateway.enterForeground();

    expect(gateway.getStatus().availability).toBe(expectedAvailability);
  },
);

it('keeps a refusal when a later check reports requestable, as on Android', async () => {
  const {gateway, permissions} = createGateway();
  jest.spyOn(permissions, 'requestBluetooth').mockResolvedValue('denied');
  await gateway.requestPermission();

  await gateway.enterForeground();

  expect(gateway.getStatus().availability).toBe('permissionDenied');
});
