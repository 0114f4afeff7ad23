import {
  MAX_LEAD_MINUTES,
  REPEAT_MINUTES_OPTIONS,
  settingsFormSchema,
} from '@lidwell/core';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useSchemaForm} from '../../features/forms/useSchemaForm';
import type {MainScreenProps} from '../../features/navigation/routes';
import {usePatient} from '../../features/patient/patientContext';
import {saveSettings} from '../../features/settings/settingsCommands';
import {toSettingsFormValues} from '../../features/settings/settingsForm';
import {useStoreCommand} from '../../features/storage/storeHooks';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {ChoiceField} from '../../shared/ui/ChoiceField';
import {FormTextField} from '../../shared/ui/FormTextField';
import {Screen} from '../../shared/ui/Screen';
import {ErrorNotice} from '../../widgets/feedback/ErrorNotice';
import {FormExitGuard} from '../../widgets/forms/FormExitGuard';
import {WindowExample} from '../../widgets/settings/WindowExample';

export const DoseTimingScreen = ({
  navigation,
}: MainScreenProps<'DoseTiming'>) => {
  const {t} = useTranslation();
  const {settings} = usePatient();
  const {control, handleSubmit, formState} = useSchemaForm(
    settingsFormSchema,
    toSettingsFormValues(settings),
  );
  const {field: repeatField} = useController({control, name: 'repeatMinutes'});
  const save = useStoreCommand(saveSettings);

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button
        label={t('common:save')}
        isBusy={save.isPending}
        onPress={() => void handleSubmit(draft => save.run(draft))()}
      />
    </>
  );

  return (
    <Screen
      title={t('settings:doseTiming')}
      onBack={() => navigation.goBack()}
      footer={footer}>
      <Card title={t('settings:reminders.title')}>
        <FormTextField
          control={control}
          name="leadMinutes"
          label={t('settings:reminders.lead')}
          hint={t('settings:reminders.leadHint', {limit: MAX_LEAD_MINUTES})}
          inputMode="numeric"
        />
        <ChoiceField
          label={t('settings:reminders.repeat')}
          hint={t('settings:reminders.repeatHint')}
          options={REPEAT_MINUTES_OPTIONS.map(count => ({
            value: count,
            label: t('settings:reminders.repeatOption', {count}),
          }))}
          value={repeatField.value}
          onChange={repeatField.onChange}
        />
      </Card>
      <Card title={t('settings:windows.title')}>
        <FormTextField
          control={control}
          name="earlyWindowMin"
          label={t('settings:windows.early')}
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="onTimeWindowMin"
          label={t('settings:windows.onTime')}
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="lateWindowMin"
          label={t('settings:windows.late')}
          inputMode="numeric"
        />
        <WindowExample control={control} />
        <AppText variant="caption" color="muted">
          {t('settings:windows.scope')}
        </AppText>
      </Card>
      <FormExitGuard
        hasChanges={formState.isDirty}
        isComplete={save.isSuccess}
      />
    </Screen>
  );
};
