import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import {
  formatDate,
  formatWallTime,
} from '../../features/localisation/formatters';
import {useServices} from '../../features/session/sessionContext';
import {AppText} from '../../shared/ui/AppText';
import {useInputStyles} from '../../shared/ui/Field';
import {Icon} from '../../shared/ui/Icon';
import {spacing} from '../../shared/ui/theme';
import {useColors} from '../../shared/ui/themeHooks';
import {Touchable} from '../../shared/ui/Touchable';

type PickerButtonProps = {
  mode: 'date' | 'time';
  label: string;
  value: string;
  /** Shown instead of `value`, which is then only where the picker starts. */
  placeholder?: string;
  onChange: (value: string) => void;
};

export const PickerButton = ({
  mode,
  label,
  value,
  placeholder,
  onChange,
}: PickerButtonProps) => {
  const {DateTimePicker, locale} = useServices();
  const colors = useColors();
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text =
    placeholder ??
    (mode === 'time'
      ? formatWallTime(value, locale.uses24HourClock())
      : formatDate(value, 'withYear'));

  const openPicker = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const confirmValue = (newValue: string) => {
    setIsOpen(false);
    onChange(newValue);
  };

  return (
    <>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={openPicker}
        style={[inputStyles.input, styles.button]}>
        <Icon
          name={mode === 'time' ? 'clock' : 'calendar'}
          color={colors.primary}
        />
        <AppText color={placeholder === undefined ? 'text' : 'muted'}>
          {text}
        </AppText>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
