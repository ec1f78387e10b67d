// Longer than the gateway's duplicate window.
const READING_INTERVAL_MS = 320;

/** Grants the permission, scans and connects the selected fake of `type`, without navigating. */
function connectPeripheral(page, type) {
  return page.evaluate(async peripheralType => {
    const {deviceGateway} = window.preview.services;
    const {id} = window.preview.bluetooth[peripheralType];
    await deviceGateway.requestPermission();
    const discovery = new Promise(resolve => {
      const unsubscribe = deviceGateway.onStatus(({nearbyDevices, devices}) => {
        if ([...nearbyDevices, ...devices].some(device => device.id === id)) {
          unsubscribe();
          resolve();
        }
      });
    });
    const stopScan = deviceGateway.scan();
    await discovery;
    stopScan();
    await deviceGateway.connect(id);
  }, type);
}

export function connectLaser(page) {
  return connectPeripheral(page, 'laser');
}

export function connectLight(page) {
  return connectPeripheral(page, 'light');
}

/** Sends `valueMm` as protocol bytes, then lets the duplicate window pass. */
export async function emitReading(page, valueMm) {
  await page.evaluate(value => window.preview.bluetooth.laser.sendReading(value), valueMm);
  await page.waitForTimeout(READING_INTERVAL_MS);
}
