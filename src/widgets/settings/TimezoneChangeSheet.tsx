import {getLocalDate, type DoseSlot} from '@lidwell/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatTimezone} from '../../features/localisation/formatters';
import {usePatient, useTimeFormat} from '../../features/patient/patientContext';
import {usePreviewQuery} from '../../features/patient/usePreviewQuery';
import {
  changeTimezone,
  previewTimezoneChange,
} from '../../features/settings/timezoneChange';
import {useStoreCommand} from '../../features/storage/storeHooks';
import {ChoiceField} from '../../shared/ui/ChoiceField';
import {Column} from '../../shared/ui/layout';
import {Notice} from '../../shared/ui/Notice';
import {ConfirmSheet} from '../feedback/ConfirmSheet';
import {QueryContent} from '../feedback/QueryContent';

type TimezoneChangeSheetProps = {
  timezone: string;
  onChanged: () => void;
  onClose: () => void;
};

export const TimezoneChangeSheet = ({
  timezone,
  onChanged,
  onClose,
}: TimezoneChangeSheetProps) => {
  const {t} = useTranslation();
  const {now} = usePatient();
  const {formatDateTime} = useTimeFormat();
  const preview = usePreviewQuery(['timezone', timezone], store =>
    previewTimezoneChange(store, timezone),
  );
  const change = useStoreCommand(changeTimezone, {onSuccess: onChanged});
  const [choices, setChoices] = useState<
    Partial<Record<string, 'keep' | 'skip'>>
  >({});

  const secondSlotIds =
    preview.data?.halvedGaps.map(gap => gap.second.id) ?? [];
  // Neither answer is preselected, because a default would be medical advice.
  const isReady =
    preview.isSuccess && secondSlotIds.every(slotId => choices[slotId]);
  const confirmChange = () =>
    change.run({
      timezone,
      slotIdsToSkip: secondSlotIds.filter(slotId => choices[slotId] === 'skip'),
    });
  const formatSlotTime = (slot: DoseSlot) =>
    formatDateTime(slot.scheduledAt, timezone, getLocalDate(now, timezone));
  const zone = formatTimezone(timezone);

  return (
    <ConfirmSheet
      title={t('settings:timezone.confirmTitle', {zone})}
      command={change}
      actions={[
        {
          label: t('settings:timezone.confirm'),
          isDisabled: !isReady,
          onPress: confirmChange,
        },
      ]}
      onClose={onClose}>
      <QueryContent query={preview}>
        {({nextDoses, halvedGaps}) => (
          <Column gap="lg">
            <Notice
              icon="clock"
              title={t('settings:timezone.nextDoses', {zone})}
              message={
                nextDoses
                  .map(dose => `${dose.name}: ${formatSlotTime(dose)}`)
                  .join('\n') || t('today:noNextDose')
              }
            />
            {halvedGaps.length > 0 && (
              <Notice
                tone="warning"
                icon="triangleAlert"
                title={t('settings:timezone.gapTitle')}
                message={t('settings:timezone.gapMessage')}
              />
            )}
            {halvedGaps.map(({first, second}) => (
              <ChoiceField
                key={second.id}
                label={t('settings:timezone.gap', {
                  name: second.name,
                  first: formatSlotTime(first),
                  second: formatSlotTime(second),
                })}
                options={(['keep', 'skip'] as const).map(value => ({
                  value,
                  label: t(`settings:timezone.${value}`),
                }))}
                value={choices[second.id]}
                onChange={choice =>
                  setChoices({...choices, [second.id]: choice})
                }
              />
            ))}
          </Column>
        )}
      </QueryContent>
    </ConfirmSheet>
  );
};
