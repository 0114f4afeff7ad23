import {upperFirst} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {restoreMedication} from '../../features/medications/medicationCommands';
import {previewRestore} from '../../features/medications/medicationPreviews';
import type {ScheduledMedication} from '../../features/medications/medicationQueries';
import {useTimeFormat} from '../../features/patient/patientContext';
import {usePreviewQuery} from '../../features/patient/usePreviewQuery';
import {useStoreCommand} from '../../features/storage/storeHooks';
import {Button} from '../../shared/ui/Button';
import {Notice} from '../../shared/ui/Notice';
import {ConfirmSheet} from '../feedback/ConfirmSheet';
import {QueryContent} from '../feedback/QueryContent';

type RestoreProps = {medication: ScheduledMedication};

const RestoreSheet = ({
  medication: {id, name},
  onClose,
}: RestoreProps & {onClose: () => void}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  const preview = usePreviewQuery(['restore', id], store =>
    previewRestore(store, id),
  );
  const restore = useStoreCommand(restoreMedication, {onSuccess: onClose});
  return (
    <ConfirmSheet
      title={t('medications:restore.title', {name})}
      command={restore}
      actions={[
        {
          label: t('medications:restore.action'),
          onPress: () => restore.run(id),
        },
      ]}
      onClose={onClose}>
      <QueryContent query={preview}>
        {slots => (
          <Notice
            icon="clock"
            title={t('medications:restore.nextDoses')}
            message={
              slots
                .map(slot => upperFirst(formatDateTime(slot.scheduledAt)))
                .join('\n') || t('today:noNextDose')
            }
          />
        )}
      </QueryContent>
    </ConfirmSheet>
  );
};

export const RestoreButton = ({medication}: RestoreProps) => {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        icon="archiveRestore"
        label={t('medications:restore.action')}
        accessibilityLabel={t('medications:restore.actionFor', {
          name: medication.name,
        })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RestoreSheet
          medication={medication}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
