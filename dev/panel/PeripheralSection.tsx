import type {ReactNode} from 'react';
import type {FakePeripheral} from '../fakes/bluetooth/FakePeripheral';
import {PanelCheckbox, PanelSection} from './PanelControls';

interface PeripheralSectionProps<Peripheral> {
  title: string;
  peripherals: Peripheral[];
  selectedPeripheral: Peripheral;
  onSelect: (peripheral: Peripheral) => void;
  /** Controls that need a connection. */
  children: ReactNode;
}

/** Selecting a model switches it on and leaves the others as they are, so that several can connect. */
export const PeripheralSection = <Peripheral extends FakePeripheral>({
  title,
  peripherals,
  selectedPeripheral,
  onSelect,
  children,
}: PeripheralSectionProps<Peripheral>): ReactNode => (
  <PanelSection title={title}>
    <select
      aria-label={`${title} model`}
      value={selectedPeripheral.id}
      onChange={event => {
        const peripheral = peripherals[event.target.selectedIndex];
        peripheral.setPoweredOn(true);
        onSelect(peripheral);
      }}>
      {peripherals.map(({id, profile}) => (
        <option key={id} value={id}>
          {profile.label}
        </option>
      ))}
    </select>
    <PanelCheckbox
      label="Switched on"
      isChecked={selectedPeripheral.isPoweredOn}
      onChange={isPoweredOn => selectedPeripheral.setPoweredOn(isPoweredOn)}
    />
    {!selectedPeripheral.isConnected && <p>Not connected. Connect it under Devices in the app.</p>}
    <fieldset className="controls" disabled={!selectedPeripheral.isConnected}>
      {children}
      <button onClick={() => selectedPeripheral.dropLink()}>Drop the link</button>
    </fieldset>
  </PanelSection>
);
