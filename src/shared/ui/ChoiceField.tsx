import {Chip} from './Chip';
import {Field, type FieldProps} from './Field';
import {Row} from './layout';

export type ChoiceProps<Value> = {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

export const ChoiceField = <Value,>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & ChoiceProps<Value>) => (
  <Field {...fieldProps}>
    <Row role="radiogroup" aria-label={fieldProps.label} gap="sm" wraps>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  </Field>
);
