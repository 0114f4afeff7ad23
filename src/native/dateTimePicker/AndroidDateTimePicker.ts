import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {uses24HourClock} from 'react-native-localize';

import type {DateTimePickerProps} from '../../app/services';
import {logError} from '../logError';
import {
  formatPickerValue,
  getPickerTimezone,
  parsePickerValue,
} from './pickerValue';

/** Uses the imperative API: the library's component resets the open dialog whenever a callback changes. */
export const AndroidDateTimePicker = ({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) => {
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(formatPickerValue(mode, date)),
  );
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      timeZoneName: getPickerTimezone(mode),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError: error => {
        logError('open date and time picker', error);
        cancelPicker();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);

  return null;
};
