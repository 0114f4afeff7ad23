import {canMarkSlot, markFormSchema, MAX_NOTE_LENGTH} from '@lidwell/core';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {markSlots} from '../../features/doses/doseCommands';
import type {DoseDetail} from '../../features/doses/doseDetail';
import {useSchemaForm} from '../../features/forms/useSchemaForm';
import {useTimeFormat} from '../../features/patient/patientContext';
import {useStoreCommand} from '../../features/storage/storeHooks';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {ChoiceField} from '../../shared/ui/ChoiceField';
import {FormTextField} from '../../shared/ui/FormTextField';
import {ErrorNotice} from '../feedback/ErrorNotice';
import {FormExitGuard} from '../forms/FormExitGuard';

const SUGGESTED_REASONS = ['away', 'notInBox', 'notRecorded'] as const;

type MarkDoseFormProps = {detail: DoseDetail; kind: 'taken' | 'skipped'};

export const MarkDoseForm = ({
  detail: {dose, simultaneousDoses},
  kind,
}: MarkDoseFormProps) => {
  const {t} = useTranslation();
  const {formatClockTime} = useTimeFormat();
  const {control, handleSubmit, setValue, formState} = useSchemaForm(
    markFormSchema,
    {kind, note: ''},
  );
  const note = useWatch({control, name: 'note'});
  const [appliesToGroup, setAppliesToGroup] = useState(false);
  const saveMark = useStoreCommand(markSlots);

  const groupDoses = [dose, ...simultaneousDoses.filter(canMarkSlot)];
  const slotIds = appliesToGroup ? groupDoses.map(({id}) => id) : [dose.id];
  const reasons = SUGGESTED_REASONS.map(reason =>
    t(`doses:mark.reasons.${reason}`),
  );

  return (
    <>
      <Card>
        {groupDoses.length > 1 && (
          <ChoiceField
            label={t('doses:mark.scope')}
            hint={
              appliesToGroup
                ? groupDoses.map(({name}) => name).join(', ')
                : undefined
            }
            options={[
              {value: false, label: t('doses:mark.scopeOne')},
              {
                value: true,
                label: t('doses:mark.scopeAll', {
                  time: formatClockTime(dose.scheduledAt, dose.timezone),
                }),
              },
            ]}
            value={appliesToGroup}
            onChange={setAppliesToGroup}
          />
        )}
        {kind === 'taken' && (
          <ChoiceField
            label={t('doses:mark.chooseReason')}
            options={reasons.map(reason => ({value: reason, label: reason}))}
            value={note}
            onChange={reason =>
              setValue('note', reason, {shouldValidate: true})
            }
          />
        )}
        <FormTextField
          control={control}
          name="note"
          label={t(`doses:mark.${kind}.noteLabel`)}
          hint={t(`doses:mark.${kind}.noteHint`, {limit: MAX_NOTE_LENGTH})}
          multiline
        />
      </Card>
      <ErrorNotice error={saveMark.error} />
      <Button
        label={t(`doses:mark.${kind}.confirm`, {count: slotIds.length})}
        isBusy={saveMark.isPending}
        onPress={() =>
          void handleSubmit(mark => saveMark.run({slotIds, mark}))()
        }
      />
      <FormExitGuard
        hasChanges={formState.isDirty}
        isComplete={saveMark.isSuccess}
      />
    </>
  );
};
