import {canUndoSlot} from '@lidwell/core';
import {useTranslation} from 'react-i18next';

import {undoSlots} from '../../features/doses/doseCommands';
import type {DoseDetail} from '../../features/doses/doseDetail';
import {usePatient, useTimeFormat} from '../../features/patient/patientContext';
import {useStoreCommand} from '../../features/storage/storeHooks';
import type {ButtonProps} from '../../shared/ui/Button';
import {ConfirmSheet} from '../feedback/ConfirmSheet';

export const UndoSheet = ({
  detail: {dose, simultaneousDoses},
  onClose,
}: {
  detail: DoseDetail;
  onClose: () => void;
}) => {
  const {t} = useTranslation();
  const {now} = usePatient();
  const {formatClockTime} = useTimeFormat();
  const undo = useStoreCommand(undoSlots, {onSuccess: onClose});

  // Only doses recorded in the same way, so that undoing a skip cannot also undo another medication's opening.
  const groupDoses = [
    dose,
    ...simultaneousDoses.filter(
      other => other.mark === dose.mark && canUndoSlot(other, now),
    ),
  ];
  const actions: ButtonProps[] = [
    {
      label: t('doses:undo.one', {name: dose.name}),
      onPress: () => undo.run([dose.id]),
    },
  ];
  if (groupDoses.length > 1) {
    actions.push({
      variant: 'tinted',
      label: t('doses:undo.all', {
        time: formatClockTime(dose.scheduledAt, dose.timezone),
      }),
      onPress: () => undo.run(groupDoses.map(({id}) => id)),
    });
  }
  return (
    <ConfirmSheet
      title={t('doses:undo.title')}
      message={t(`doses:undo.message.${dose.mark ?? 'opening'}`)}
      command={undo}
      actions={actions}
      onClose={onClose}
    />
  );
};
