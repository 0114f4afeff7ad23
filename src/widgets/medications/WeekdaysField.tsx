import {ALL_WEEKDAYS} from '@lidwell/core';
import {xor} from 'es-toolkit';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {formatWeekday} from '../../features/localisation/formatters';
import type {MedicationFormControl} from '../../features/medications/medicationForm';
import {Chip} from '../../shared/ui/Chip';
import {Field} from '../../shared/ui/Field';
import {Row} from '../../shared/ui/layout';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';

export const WeekdaysField = ({control}: {control: MedicationFormControl}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'weekdays'});
  const [isEveryDay, setIsEveryDay] = useState(
    field.value.length === ALL_WEEKDAYS.length,
  );

  const changeMode = (selectsEveryDay: boolean) => {
    if (selectsEveryDay !== isEveryDay) {
      setIsEveryDay(selectsEveryDay);
      field.onChange(selectsEveryDay ? [...ALL_WEEKDAYS] : []);
    }
  };

  return (
    <Field
      label={t('medications:field.days')}
      error={fieldState.error?.message}>
      <SegmentedControl
        label={t('medications:field.days')}
        options={[
          {value: true, label: t('medications:everyDay')},
          {value: false, label: t('medications:chosenDays')},
        ]}
        value={isEveryDay}
        onChange={changeMode}
      />
      {!isEveryDay && (
        <Row gap="sm" wraps>
          {ALL_WEEKDAYS.map(weekday => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'short')}
              accessibilityLabel={formatWeekday(weekday, 'long')}
              isSelected={field.value.includes(weekday)}
              onPress={() => field.onChange(xor(field.value, [weekday]).sort())}
            />
          ))}
        </Row>
      )}
    </Field>
  );
};
