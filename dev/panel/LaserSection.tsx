import type {FC} from 'react';
import type {FakeBluetooth} from '../fakes/bluetooth/FakeBluetooth';
import {PanelNumberField} from './PanelControls';
import {PeripheralSection} from './PeripheralSection';

const OUT_OF_RANGE_MM = 250_000;
const AREA_M2 = 12.5;
const BATTERY_LEVELS_PCT = [100, 82, 50, 25, 10];
const BURST_OFFSETS_MM = [0, 110, 220, 330, 440];

interface LaserSectionProps {
  bluetooth: FakeBluetooth;
}

export const LaserSection: FC<LaserSectionProps> = ({bluetooth}) => {
  const {laser} = bluetooth;
  const sendReadings = (offsetsMm: number[]) =>
    offsetsMm.forEach(offsetMm => laser.sendReading(laser.targetDistanceMm + offsetMm));

  return (
    <PeripheralSection
      title="Laser"
      peripherals={bluetooth.lasers}
      selectedPeripheral={laser}
      onSelect={selectedLaser => (bluetooth.laser = selectedLaser)}>
      <PanelNumberField
        key={`distance-${laser.id}`}
        label="Distance (mm)"
        initialValue={laser.targetDistanceMm}
        onChange={valueMm => (laser.targetDistanceMm = valueMm)}
      />
      <button onClick={() => sendReadings([0])}>Send reading</button>
      <button onClick={() => sendReadings([0, 0])}>Duplicate</button>
      <button onClick={() => laser.sendReading(OUT_OF_RANGE_MM)}>Out of range</button>
      <button onClick={() => sendReadings(BURST_OFFSETS_MM)}>Burst of 5</button>
      {laser.sendArea && <button onClick={() => laser.sendArea?.(AREA_M2)}>Area</button>}
      <button onClick={() => laser.sendReading(0)}>Failed shot</button>
      {laser.hasBatteryReport() && (
        <select
          aria-label="Battery"
          value={laser.batteryPct}
          onChange={event => laser.setBattery(Number(event.target.value))}>
          {BATTERY_LEVELS_PCT.map(batteryPct => (
            <option key={batteryPct} value={batteryPct}>
              Battery {batteryPct}%
            </option>
          ))}
        </select>
      )}
    </PeripheralSection>
  );
};
