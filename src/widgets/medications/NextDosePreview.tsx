import {useTranslation} from 'react-i18next';

import type {MedicationFormControl} from '../../features/medications/medicationForm';
import {useSavePreviewQuery} from '../../features/medications/useSavePreviewQuery';
import {useTimeFormat} from '../../features/patient/patientContext';
import {AppText} from '../../shared/ui/AppText';

export type EditorProps = {
  control: MedicationFormControl;
  medicationId: string;
};

type NextDosePreviewProps = EditorProps & {
  skipDroppedSlots: boolean;
  doseCount: number;
};

export const NextDosePreview = ({
  control,
  medicationId,
  skipDroppedSlots,
  doseCount,
}: NextDosePreviewProps) => {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const slots = useSavePreviewQuery(
    control,
    medicationId,
    skipDroppedSlots,
  ).data;
  if (!slots) {
    return null;
  }
  const times = slots
    .slice(0, doseCount)
    .map(slot => formatDateTime(slot.scheduledAt));
  return (
    <AppText color="muted" isCentered>
      {times.length > 0
        ? t('medications:nextDose', {
            count: times.length,
            when: times.join(', '),
          })
        : t('today:noNextDose')}
    </AppText>
  );
};
