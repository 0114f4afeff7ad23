import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useMedicationEditor} from '../../features/medications/useMedicationEditor';
import type {MainScreenProps} from '../../features/navigation/routes';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {FormTextField} from '../../shared/ui/FormTextField';
import {Notice} from '../../shared/ui/Notice';
import {Screen} from '../../shared/ui/Screen';
import {ErrorNotice} from '../../widgets/feedback/ErrorNotice';
import {FormExitGuard} from '../../widgets/forms/FormExitGuard';
import {ColourField} from '../../widgets/medications/ColourField';
import {CourseDateFields} from '../../widgets/medications/CourseDateFields';
import {DosageFields} from '../../widgets/medications/DosageFields';
import {DroppedDoseSheet} from '../../widgets/medications/DroppedDoseSheet';
import {NextDosePreview} from '../../widgets/medications/NextDosePreview';
import {RemovalActions} from '../../widgets/medications/RemovalActions';
import {TimesField} from '../../widgets/medications/TimesField';
import {WeekdaysField} from '../../widgets/medications/WeekdaysField';

export const MedicationEditorScreen = ({
  navigation,
  route,
}: MainScreenProps<'MedicationEditor'>) => {
  const {t} = useTranslation();
  const editor = useMedicationEditor(route.params?.medicationId);
  const {medication, medicationId, droppedDueSlots} = editor;
  const {control, formState} = editor.form;
  const [isRemoved, setIsRemoved] = useState(false);

  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 && (
        <AppText color="error" isCentered>
          {t('medications:hasErrors')}
        </AppText>
      )}
      <NextDosePreview
        control={control}
        medicationId={medicationId}
        skipDroppedSlots
        doseCount={1}
      />
      <ErrorNotice error={editor.saveError} />
      <Button
        label={t('common:save')}
        isBusy={editor.isSaving}
        onPress={editor.submitForm}
      />
    </>
  );

  return (
    <Screen
      title={t(medication ? 'medications:edit' : 'medications:add')}
      onBack={() => navigation.goBack()}
      footer={footer}>
      {medication?.active === false && (
        <Notice icon="archive" message={t('medications:isArchived')} />
      )}
      <Card>
        <DosageFields control={control} />
      </Card>
      <Card title={t('medications:schedule')}>
        <TimesField control={control} />
        <WeekdaysField control={control} />
        <CourseDateFields control={control} />
        <FormTextField
          control={control}
          name="compartment"
          label={t('medications:field.compartment')}
          hint={t('medications:field.compartmentHint')}
          inputMode="numeric"
        />
      </Card>
      <Card>
        <ColourField control={control} />
      </Card>
      {medication && (
        <RemovalActions
          medication={medication}
          onRemoved={() => setIsRemoved(true)}
        />
      )}
      {droppedDueSlots && (
        <DroppedDoseSheet
          control={control}
          medicationId={medicationId}
          slots={droppedDueSlots}
          onChoose={editor.finishPendingSave}
          onClose={editor.cancelPendingSave}
        />
      )}
      <FormExitGuard
        hasChanges={formState.isDirty}
        isComplete={editor.isSaved || isRemoved}
      />
    </Screen>
  );
};
