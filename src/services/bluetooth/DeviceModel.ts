import type {Emitter} from 'mitt';
import {
  isBatteryLow,
  isInLaserRange,
  type Device,
  type KnownDevice,
  type LaserReading,
  type LightState,
} from '../../domain/device';
import type {DriverReporter, LightReport} from './DeviceDriver';
import type {DeviceNotice, GatewayStatus, LaserProblem} from './DeviceGateway';
import {DUPLICATE_WINDOW_MS} from './lasers/laserFrame';

// A laser in a continuous mode sends several frames a second; the whole stream gets one notice.
const PROBLEM_STREAM_GAP_MS = 2000;

export type GatewayEvents = {
  device: Device;
  status: GatewayStatus;
  reading: LaserReading;
  lightState: LightState;
  notice: DeviceNotice;
};

// The absolute difference keeps a clock correction from extending the window.
function isWithinWindow(timeMs: number, windowMs: number): boolean {
  return Math.abs(Date.now() - timeMs) <= windowMs;
}

/** Holds one device's state across links, filters what its driver reports, and emits the results. */
export class DeviceModel implements DriverReporter {
  device: Device;
  lightState: LightState | undefined;
  private previousFrameKey = '';
  private recentReadings: {valueMm: number; timeMs: number}[] = [];
  private previousProblem: {code: LaserProblem; timeMs: number} | null = null;

  constructor(
    knownDevice: KnownDevice,
    private readonly events: Emitter<GatewayEvents>,
  ) {
    this.device = {
      ...knownDevice,
      state: 'disconnected',
      isRetrying: false,
      failure: null,
      batteryPct: null,
      hasBatteryWarning: false,
      canTrigger: false,
    };
  }

  updateDevice(changes: Partial<Device>): void {
    const wasBatteryLow = isBatteryLow(this.device);
    this.device = {...this.device, ...changes};
    this.events.emit('device', this.device);
    if (isBatteryLow(this.device) && !wasBatteryLow) {
      this.emitNotice('lowBattery');
    }
  }

  isRepeatedFrame(frame: Uint8Array): boolean {
    const frameKey = frame.join();
    const isRepeated = frameKey === this.previousFrameKey;
    this.previousFrameKey = frameKey;
    return isRepeated;
  }

  reportDistance(valueMm: number, isConfirmed: boolean): void {
    this.recentReadings = this.recentReadings.filter(({timeMs}) =>
      isWithinWindow(timeMs, DUPLICATE_WINDOW_MS),
    );
    if (this.recentReadings.some(reading => reading.valueMm === valueMm)) {
      return;
    }
    this.recentReadings.push({valueMm, timeMs: Date.now()});
    if (isInLaserRange(valueMm)) {
      this.events.emit('reading', {deviceId: this.device.id, valueMm, isConfirmed});
    } else {
      this.emitNotice('outOfRange');
    }
  }

  reportProblem(code: LaserProblem): void {
    const isSameStream =
      this.previousProblem?.code === code &&
      isWithinWindow(this.previousProblem.timeMs, PROBLEM_STREAM_GAP_MS);
    this.previousProblem = {code, timeMs: Date.now()};
    if (!isSameStream) {
      this.emitNotice(code);
    }
  }

  reportBatteryLevel(batteryPct: number): void {
    // A DISTO D2 has been seen to report 0 with good batteries.
    this.updateDevice({batteryPct: batteryPct > 0 && batteryPct <= 100 ? batteryPct : null});
  }

  reportBatteryWarning(hasBatteryWarning: boolean): void {
    if (hasBatteryWarning !== this.device.hasBatteryWarning) {
      this.updateDevice({hasBatteryWarning});
    }
  }

  reportLight(report: LightReport): void {
    this.lightState = {
      deviceId: this.device.id,
      on: report.on ?? this.lightState?.on ?? false,
      brightness: report.brightness ?? this.lightState?.brightness ?? null,
      reportedAtMs: Date.now(),
    };
    this.events.emit('lightState', this.lightState);
  }

  private emitNotice(code: DeviceNotice['code']): void {
    this.events.emit('notice', {deviceName: this.device.name, code});
  }
}
