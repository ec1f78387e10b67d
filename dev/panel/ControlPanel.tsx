import {useEffect, useReducer, useState, type FC} from 'react';
import type {Preview} from '../createPreview';
import {LaserSection} from './LaserSection';
import {LightSection} from './LightSection';
import {PanelCheckbox, PanelSection} from './PanelControls';

const POLL_INTERVAL_MS = 300;

const PERMISSION_LABELS = [
  ['bluetooth', 'Deny Bluetooth'],
  ['camera', 'Deny camera'],
  ['library', 'Deny photo library'],
] as const;

interface ControlPanelProps {
  preview: Preview;
  onRestart: () => void;
}

export const ControlPanel: FC<ControlPanelProps> = ({preview, onRestart}) => {
  const {permissions, faults, bluetooth} = preview;
  const [isOpen, setIsOpen] = useState(false);
  const [isLoadingSample, setIsLoadingSample] = useState(false);
  // The fakes are mutable objects, so the panel re-reads them after each change and on a timer.
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(refreshPanel, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const loadSampleJob = () => {
    setIsLoadingSample(true);
    void preview.loadSampleJob().then(onRestart);
  };

  return (
    <>
      <button className="panel-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Controls
      </button>
      <div className="panel-body" data-open={isOpen} onChange={refreshPanel}>
        <h1>Chalkline preview</h1>
        <p>The phone app, with simulated tools and system services.</p>
        <PanelSection title="Data">
          <button disabled={isLoadingSample} onClick={loadSampleJob}>
            Load a sample job
          </button>
          <button onClick={onRestart}>Restart app</button>
          <button
            className="destructive"
            onClick={() => void preview.deleteAllData().then(onRestart)}>
            Reset
          </button>
        </PanelSection>
        <LaserSection bluetooth={bluetooth} />
        <LightSection bluetooth={bluetooth} />
        <PanelSection title="Phone settings">
          <PanelCheckbox
            label="Bluetooth off"
            isChecked={bluetooth.transport.radioState === 'poweredOff'}
            onChange={isOff =>
              bluetooth.transport.setRadioState(isOff ? 'poweredOff' : 'poweredOn')
            }
          />
          {PERMISSION_LABELS.map(([name, label]) => (
            <PanelCheckbox
              key={name}
              label={label}
              isChecked={permissions.statuses[name] === 'denied'}
              onChange={isDenied => permissions.setStatus(name, isDenied ? 'denied' : 'granted')}
            />
          ))}
        </PanelSection>
        <PanelSection title="Failures">
          {(['write', 'export'] as const).map(kind => (
            <PanelCheckbox
              key={kind}
              label={`Fail the next ${kind}`}
              isChecked={faults.armedFaults.has(kind)}
              onChange={isArmed =>
                isArmed ? faults.armedFaults.add(kind) : faults.armedFaults.delete(kind)
              }
            />
          ))}
        </PanelSection>
      </div>
    </>
  );
};
