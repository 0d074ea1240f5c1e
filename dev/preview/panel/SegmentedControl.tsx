import type { ReactElement } from 'react';

export interface SegmentedControlProps<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  return (
    <div className="segments" role="group" aria-label={props.label}>
      {props.options.map(([value, label]) => (
        <button
          key={label}
          aria-pressed={value === props.value}
          onClick={() => props.onChange(value)}
        >
          {label}
        </button>
      ))}
    </div>
  );
}

export function SegmentedField<Value>(props: SegmentedControlProps<Value>): ReactElement {
  return (
    <div className="field">
      <span>{props.label}</span>
      <SegmentedControl {...props} />
    </div>
  );
}
