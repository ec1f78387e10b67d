import type {DeviceType} from '../../domain/device';
import {ConnectionError, type Advertisement, type BleLink} from './BleTransport';
import type {LaserProblem} from './DeviceGateway';

/** The fields that one frame reports. `brightness` is in percent. */
export interface LightReport {
  on?: boolean;
  brightness?: number;
}

/** Receives what a driver decodes. One instance serves all links to a device. */
export interface DriverReporter {
  /** Records `frame`, and returns true if it equals the frame recorded before it. */
  isRepeatedFrame(frame: Uint8Array): boolean;
  reportDistance(valueMm: number, isConfirmed: boolean): void;
  reportProblem(problem: LaserProblem): void;
  reportBatteryLevel(batteryPct: number): void;
  reportBatteryWarning(hasBatteryWarning: boolean): void;
  reportLight(report: LightReport): void;
}

export interface LightCommands {
  writePower(isOn: boolean): Promise<void>;
  /** `brightnessPct` is 1 to 100. */
  writeBrightness(brightnessPct: number): Promise<void>;
  /** Resolves after the light's state has been passed to `reportLight`. */
  queryState(): Promise<void>;
}

/** The commands that a connected device accepts. */
export interface DeviceCommands {
  triggerMeasurement?: () => Promise<void>;
  light?: LightCommands;
}

/** One device family's protocol. An advertisement matches by name or by service. */
export interface DeviceDriver {
  /** Stored with each known device, so it must not change. */
  id: string;
  type: DeviceType;
  /** Shown for a device that advertises no name. */
  defaultName: string;
  namePattern?: RegExp;
  advertisedServiceUuids?: readonly string[];
  /** Confirms the family from the characteristics, subscribes and performs the handshake. */
  initializeLink(link: BleLink, reporter: DriverReporter): Promise<DeviceCommands>;
}

export function matchesAdvertisement(
  driver: DeviceDriver,
  {names, serviceUuids}: Advertisement,
): boolean {
  return (
    names.some(name => driver.namePattern?.test(name)) ||
    serviceUuids.some(uuid => driver.advertisedServiceUuids?.includes(uuid))
  );
}

/** Returns the first of `uuids` that `link` has. Throws 'unsupportedDevice' if it has none. */
export function requireCharacteristic(link: BleLink, ...uuids: string[]): string {
  const foundUuid = uuids.find(uuid => link.hasCharacteristic(uuid));
  if (!foundUuid) {
    throw new ConnectionError('unsupportedDevice', `Expected characteristic ${uuids.join(' or ')}`);
  }
  return foundUuid;
}
