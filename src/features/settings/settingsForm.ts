import type {SettingsDraft, SettingsFormValues} from '@lidwell/core';

export const toSettingsFormValues = (
  settings: SettingsDraft,
): SettingsFormValues => ({
  leadMinutes: String(settings.leadMinutes),
  repeatMinutes: settings.repeatMinutes,
  earlyWindowMin: String(settings.earlyWindowMin),
  onTimeWindowMin: String(settings.onTimeWindowMin),
  lateWindowMin: String(settings.lateWindowMin),
});
