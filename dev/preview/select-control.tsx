import type { ReactNode } from 'react';

interface SelectControlProps<Value> {
  id: string;
  label: string;
  /** The label of each value. */
  options: Record<Value & string, string>;
  value: Value;
  onChange(value: Value): void;
}

export function SelectControl<Value extends string>(props: SelectControlProps<Value>): ReactNode {
  const { id, label, options, value, onChange } = props;
  return (
    <div className="control">
      <label htmlFor={id}>{label}</label>
      {/* The cast holds because the option values are the keys of `options`. */}
      <select id={id} value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
