import type {FC, ReactNode} from 'react';

interface PanelSectionProps {
  title: string;
  children: ReactNode;
}

export const PanelSection: FC<PanelSectionProps> = ({title, children}) => (
  <section>
    <h2>{title}</h2>
    <div className="controls">{children}</div>
  </section>
);

interface PanelCheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export const PanelCheckbox: FC<PanelCheckboxProps> = ({label, isChecked, onChange}) => (
  <label>
    <input type="checkbox" checked={isChecked} onChange={event => onChange(event.target.checked)} />
    {label}
  </label>
);

interface PanelNumberFieldProps {
  label: string;
  initialValue: number;
  onChange: (value: number) => void;
}

export const PanelNumberField: FC<PanelNumberFieldProps> = ({label, initialValue, onChange}) => (
  <label>
    {label}
    <input
      type="number"
      min={0}
      defaultValue={initialValue}
      onChange={event => onChange(Number(event.target.value))}
    />
  </label>
);
