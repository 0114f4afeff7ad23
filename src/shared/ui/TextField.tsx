import {useState, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {Field, useInputStyles, type FieldProps} from './Field';
import {radii, typography} from './theme';
import {useColors} from './themeHooks';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
    ref?: Ref<TextInput>;
    isCode?: boolean;
  };

export const TextField = ({
  label,
  hint,
  error,
  isCode = false,
  ...inputProps
}: TextFieldProps) => {
  const colors = useColors();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.placeholder}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          inputStyles.input,
          styles.text,
          {color: colors.text},
          isCode && styles.code,
          inputProps.multiline && styles.multiline,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
        ]}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  text: {fontSize: typography.body.fontSize},
  code: {
    fontSize: typography.title.fontSize,
    fontWeight: '700',
    letterSpacing: 6,
    textAlign: 'center',
  },
  multiline: {
    minHeight: 112,
    borderRadius: radii.control,
    textAlignVertical: 'top',
  },
});
