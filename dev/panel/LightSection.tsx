import type {FC} from 'react';
import type {FakeBluetooth} from '../fakes/bluetooth/FakeBluetooth';
import {PanelCheckbox} from './PanelControls';
import {PeripheralSection} from './PeripheralSection';

interface LightSectionProps {
  bluetooth: FakeBluetooth;
}

export const LightSection: FC<LightSectionProps> = ({bluetooth}) => {
  const {light} = bluetooth;
  return (
    <PeripheralSection
      title="Light"
      peripherals={bluetooth.lights}
      selectedPeripheral={light}
      onSelect={selectedLight => (bluetooth.light = selectedLight)}>
      <output>
        {light.output.isOn ? 'On' : 'Off'}, level {light.output.level}
      </output>
      <PanelCheckbox
        label="Fail the next light write"
        isChecked={light.shouldFailNextWrite}
        onChange={isArmed => (light.shouldFailNextWrite = isArmed)}
      />
      <button onClick={() => light.pressPowerButton()}>Press its power button</button>
    </PeripheralSection>
  );
};
