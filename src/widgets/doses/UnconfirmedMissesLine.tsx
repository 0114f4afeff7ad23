import {getSlotStatus, isAwaitingSync, type DoseSlot} from '@lidwell/core';
import {useTranslation} from 'react-i18next';

import {usePatient} from '../../features/patient/patientContext';
import {IconLine} from '../../shared/ui/IconLine';

/** Qualifies an adherence figure that counts misses which the next sync may correct. */
export const UnconfirmedMissesLine = ({
  slots,
}: {
  slots: readonly DoseSlot[];
}) => {
  const {t} = useTranslation();
  const {now, pillboxSync} = usePatient();
  const count = slots.filter(
    slot =>
      getSlotStatus(slot, now) === 'missed' &&
      isAwaitingSync(slot, now, pillboxSync),
  ).length;
  return (
    count > 0 && (
      <IconLine icon="info" text={t('doses:unconfirmedMisses', {count})} />
    )
  );
};
