import {
  MINUTE_MS,
  settingsFormSchema,
  type SettingsDraft,
  type SettingsFormValues,
} from '@lidwell/core';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useTimeFormat} from '../../features/patient/patientContext';
import {Notice} from '../../shared/ui/Notice';

const EXAMPLE_DOSE_AT = Date.UTC(2000, 0, 1, 8);

export const WindowExample = ({
  control,
}: {
  control: Control<SettingsFormValues, unknown, SettingsDraft>;
}) => {
  const {t} = useTranslation();
  const {formatClockTime} = useTimeFormat();
  const draft = settingsFormSchema.safeParse(useWatch({control})).data;
  if (!draft) {
    return null;
  }
  const formatOffset = (minutes: number) =>
    formatClockTime(EXAMPLE_DOSE_AT + minutes * MINUTE_MS, 'UTC');
  return (
    <Notice
      icon="clock"
      title={t('settings:windows.exampleTitle', {time: formatOffset(0)})}
      message={t('settings:windows.example', {
        from: formatOffset(-draft.earlyWindowMin),
        onTimeUntil: formatOffset(draft.onTimeWindowMin),
        until: formatOffset(draft.lateWindowMin),
      })}
    />
  );
};
