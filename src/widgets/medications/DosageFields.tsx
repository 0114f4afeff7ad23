import {DOSE_UNITS} from '@lidwell/core';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {MedicationFormControl} from '../../features/medications/medicationForm';
import {ChoiceField} from '../../shared/ui/ChoiceField';
import {FormTextField} from '../../shared/ui/FormTextField';

export const DosageFields = ({control}: {control: MedicationFormControl}) => {
  const {t} = useTranslation();
  const {field: unitField} = useController({control, name: 'doseUnit'});
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('medications:field.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="strength"
        label={t('medications:field.strength')}
        placeholder={t('medications:field.strengthExample')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="doseAmount"
        label={t('medications:field.amount')}
        inputMode="decimal"
      />
      <ChoiceField
        label={t('medications:field.unit')}
        options={DOSE_UNITS.map(unit => ({
          value: unit,
          label: t(`medications:unit.${unit}`),
        }))}
        value={unitField.value}
        onChange={unitField.onChange}
      />
    </>
  );
};
