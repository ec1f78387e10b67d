import {expandUuid, type BleLink} from './BleTransport';
import type {DriverReporter} from './DeviceDriver';

const BATTERY_LEVEL_UUID = expandUuid('2a19');

/** Reports the level of the standard Battery Service, if `link` has it. */
export function monitorBatteryLevel(link: BleLink, reporter: DriverReporter): void {
  if (!link.hasCharacteristic(BATTERY_LEVEL_UUID)) {
    return;
  }
  const reportLevel = (bytes: Uint8Array) => reporter.reportBatteryLevel(bytes[0]);
  link.readValue(BATTERY_LEVEL_UUID).then(
    bytes => {
      reportLevel(bytes);
      if (link.isNotifiable(BATTERY_LEVEL_UUID)) {
        link.monitorValue(BATTERY_LEVEL_UUID, reportLevel, {isOptional: true});
      }
    },
    () => {
      // The level is optional, so a failed read leaves the link open.
    },
  );
}
