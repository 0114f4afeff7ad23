import type {DoseSlot} from '@lidwell/core';
import {useTranslation} from 'react-i18next';

import {useTimeFormat} from '../../features/patient/patientContext';
import {Button} from '../../shared/ui/Button';
import {ConfirmSheet} from '../feedback/ConfirmSheet';
import {NextDosePreview, type EditorProps} from './NextDosePreview';

type DroppedDoseSheetProps = EditorProps & {
  slots: readonly DoseSlot[];
  onChoose: (skipDroppedSlots: boolean) => void;
  onClose: () => void;
};

/** Rule 5: asks about due doses that the edited schedule no longer names. */
export const DroppedDoseSheet = ({
  slots,
  onChoose,
  onClose,
  ...editorProps
}: DroppedDoseSheetProps) => {
  const {t} = useTranslation();
  const {formatClockTime} = useTimeFormat();
  const count = slots.length;
  const times = slots.map(slot => formatClockTime(slot.scheduledAt)).join(', ');
  return (
    <ConfirmSheet
      title={t('medications:dropped.title', {count, times})}
      message={t('medications:dropped.message', {count})}
      actions={[]}
      onClose={onClose}>
      <Button
        label={t('medications:dropped.skip')}
        onPress={() => onChoose(true)}
      />
      <NextDosePreview {...editorProps} skipDroppedSlots doseCount={2} />
      <Button
        variant="tinted"
        label={t('medications:dropped.keep')}
        onPress={() => onChoose(false)}
      />
      <NextDosePreview
        {...editorProps}
        skipDroppedSlots={false}
        doseCount={2}
      />
    </ConfirmSheet>
  );
};
