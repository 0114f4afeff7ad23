import {useId, useState, type ReactNode} from 'react';

type FieldProps<Value> = {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
};

export const Card = ({
  title,
  accessory,
  children,
}: {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}) => (
  <section className="card" aria-label={title}>
    <header>
      <h2>{title}</h2>
      {accessory}
    </header>
    {children}
  </section>
);

/** Renders `children` only while open, so that a long list adds nothing to the app's timings. */
export const Disclosure = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details onToggle={event => setIsOpen(event.currentTarget.open)}>
      <summary>{title}</summary>
      {isOpen && children}
    </details>
  );
};

const Field = ({
  label,
  children,
}: {
  label: string;
  children: (id: string) => ReactNode;
}) => {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children(id)}
    </div>
  );
};

export const SwitchField = ({label, value, onChange}: FieldProps<boolean>) => (
  <Field label={label}>
    {id => (
      <input
        id={id}
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    )}
  </Field>
);

export type Options<Value> = readonly (readonly [
  value: Value,
  label: string,
])[];

export const SelectField = <Value,>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & {options: Options<Value>}) => (
  <Field label={label}>
    {id => (
      <select
        id={id}
        value={String(value)}
        onChange={event =>
          onChange((options[event.target.selectedIndex] ?? [value])[0])
        }>
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionLabel} value={String(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    )}
  </Field>
);

export const PercentField = ({label, value, onChange}: FieldProps<number>) => (
  <Field label={label}>
    {id => (
      <>
        <span className="hint">{value}%</span>
        <input
          id={id}
          type="range"
          value={value}
          onChange={event => onChange(event.target.valueAsNumber)}
        />
      </>
    )}
  </Field>
);
