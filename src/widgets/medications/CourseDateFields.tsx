import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {MedicationFormControl} from '../../features/medications/medicationForm';
import {usePatient} from '../../features/patient/patientContext';
import {Field} from '../../shared/ui/Field';
import {IconButton} from '../../shared/ui/IconButton';
import {Row} from '../../shared/ui/layout';
import {PickerButton} from '../forms/PickerButton';

export const CourseDateFields = ({
  control,
}: {
  control: MedicationFormControl;
}) => {
  const {t} = useTranslation();
  const {today} = usePatient();
  const {field: startField} = useController({
    control,
    name: 'startDate',
    rules: {deps: ['endDate']},
  });
  const {field: endField, fieldState: endState} = useController({
    control,
    name: 'endDate',
  });
  const suggestedEndDate = startField.value > today ? startField.value : today;
  return (
    <>
      <Field label={t('medications:field.startDate')}>
        <PickerButton
          mode="date"
          label={t('medications:field.startDate')}
          value={startField.value}
          onChange={startField.onChange}
        />
      </Field>
      <Field
        label={t('medications:field.endDate')}
        error={endState.error?.message}>
        <Row gap="xs">
          <PickerButton
            mode="date"
            label={t('medications:field.endDate')}
            value={endField.value ?? suggestedEndDate}
            placeholder={
              endField.value === null
                ? t('medications:field.noEndDate')
                : undefined
            }
            onChange={endField.onChange}
          />
          {endField.value !== null && (
            <IconButton
              icon="x"
              label={t('medications:field.removeEndDate')}
              onPress={() => endField.onChange(null)}
            />
          )}
        </Row>
      </Field>
    </>
  );
};
