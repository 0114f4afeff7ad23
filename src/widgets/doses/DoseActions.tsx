import {canMarkSlot, canUndoSlot} from '@lidwell/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {DoseDetail} from '../../features/doses/doseDetail';
import {useMainNavigation} from '../../features/navigation/routes';
import {usePatient} from '../../features/patient/patientContext';
import {Button} from '../../shared/ui/Button';
import {UndoSheet} from './UndoSheet';

const UndoButton = ({detail}: {detail: DoseDetail}) => {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="undo"
        label={t('doses:undo.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <UndoSheet detail={detail} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
};

export const DoseActions = ({detail}: {detail: DoseDetail}) => {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {now, isReadOnly} = usePatient();
  const {dose} = detail;
  if (isReadOnly) {
    return null;
  }
  if (!canMarkSlot(dose)) {
    return canUndoSlot(dose, now) && <UndoButton detail={detail} />;
  }
  return (
    <>
      <Button
        icon="check"
        label={t('doses:mark.taken.action')}
        onPress={() =>
          navigation.navigate('MarkDose', {slotId: dose.id, kind: 'taken'})
        }
      />
      <Button
        variant="secondary"
        icon="skipForward"
        label={t('doses:mark.skipped.action')}
        onPress={() =>
          navigation.navigate('MarkDose', {slotId: dose.id, kind: 'skipped'})
        }
      />
    </>
  );
};
