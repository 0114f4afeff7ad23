import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {DateTimePickerProps} from '../../app/services';
import {Button} from '../../shared/ui/Button';
import {Sheet} from '../../shared/ui/Sheet';
import {useColors} from '../../shared/ui/themeHooks';
import {
  formatPickerValue,
  getPickerTimezone,
  parsePickerValue,
} from './pickerValue';

export const IosDateTimePicker = ({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) => {
  const {t} = useTranslation();
  const colors = useColors();
  const [date, setDate] = useState(() => parsePickerValue(mode, value));

  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'time' ? 'spinner' : 'inline'}
        value={date}
        timeZoneName={getPickerTimezone(mode)}
        accentColor={colors.primary}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
      <Button
        label={t('common:done')}
        onPress={() => onConfirm(formatPickerValue(mode, date))}
      />
      <Button
        label={t('common:cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
