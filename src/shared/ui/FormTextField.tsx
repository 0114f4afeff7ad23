import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import {TextField, type TextFieldProps} from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

export const FormTextField = <Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) => {
  const {
    field: {ref, value, onChange},
    fieldState,
  } = useController({control, name});
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message ?? error}
    />
  );
};
