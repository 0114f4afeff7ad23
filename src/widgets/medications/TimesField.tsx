import {MAX_TIMES_PER_DAY} from '@lidwell/core';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  suggestNextTime,
  type MedicationFormControl,
} from '../../features/medications/medicationForm';
import {Button} from '../../shared/ui/Button';
import {Field} from '../../shared/ui/Field';
import {IconButton} from '../../shared/ui/IconButton';
import {Row} from '../../shared/ui/layout';
import {PickerButton} from '../forms/PickerButton';

export const TimesField = ({control}: {control: MedicationFormControl}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'times'});
  const times = field.value;
  const replaceTime = (replacedIndex: number, newTime: string) =>
    field.onChange(
      times.map((time, index) => (index === replacedIndex ? newTime : time)),
    );
  const removeTime = (removedIndex: number) =>
    field.onChange(times.filter((_time, index) => index !== removedIndex));

  return (
    <Field
      label={t('medications:field.times')}
      error={fieldState.error?.message}>
      {times.map((time, index) => (
        <Row key={index} gap="xs">
          <PickerButton
            mode="time"
            label={t('medications:field.time', {position: index + 1})}
            value={time}
            onChange={newTime => replaceTime(index, newTime)}
          />
          {times.length > 1 && (
            <IconButton
              icon="x"
              label={t('medications:field.removeTime', {position: index + 1})}
              onPress={() => removeTime(index)}
            />
          )}
        </Row>
      ))}
      {times.length < MAX_TIMES_PER_DAY && (
        <Button
          variant="tinted"
          icon="plus"
          label={t('medications:field.addTime')}
          onPress={() => field.onChange([...times, suggestNextTime(times)])}
        />
      )}
    </Field>
  );
};
