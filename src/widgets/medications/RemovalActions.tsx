import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  archiveMedication,
  deleteMedication,
} from '../../features/medications/medicationCommands';
import {canDeleteMedication} from '../../features/medications/medicationPreviews';
import type {ScheduledMedication} from '../../features/medications/medicationQueries';
import {useCommand} from '../../features/forms/useCommand';
import {useSession} from '../../features/session/sessionContext';
import {useStoreCommand} from '../../features/storage/storeHooks';
import {Button, type ButtonProps} from '../../shared/ui/Button';
import {ConfirmSheet} from '../feedback/ConfirmSheet';
import {ErrorNotice} from '../feedback/ErrorNotice';

type RemovalSheet = 'archive' | 'delete' | 'deleteRefused';

export const RemovalActions = ({
  medication: {id, name, active},
  onRemoved,
}: {
  medication: ScheduledMedication;
  onRemoved: () => void;
}) => {
  const {t} = useTranslation();
  const {store} = useSession();
  const [openSheet, setOpenSheet] = useState<RemovalSheet | null>(null);

  const finishRemoval = () => {
    setOpenSheet(null);
    onRemoved();
  };
  const archiveCommand = useStoreCommand(archiveMedication, {
    onSuccess: finishRemoval,
  });
  const deleteCommand = useStoreCommand(deleteMedication, {
    onSuccess: finishRemoval,
  });
  const checkDelete = useCommand(() => canDeleteMedication(store, id), {
    isRepeatable: true,
    onSuccess: canDelete =>
      setOpenSheet(canDelete ? 'delete' : 'deleteRefused'),
  });

  const archiveActions = active
    ? [
        {
          label: t('medications:archive.confirm'),
          onPress: () => archiveCommand.run(id),
        },
      ]
    : [];
  const deleteActions: ButtonProps[] = [
    {
      variant: 'danger',
      label: t('medications:delete.confirm'),
      onPress: () => deleteCommand.run(id),
    },
  ];

  return (
    <>
      {active && (
        <Button
          variant="secondary"
          icon="archive"
          label={t('medications:archive.action')}
          onPress={() => setOpenSheet('archive')}
        />
      )}
      <Button
        variant="dangerTinted"
        icon="trash"
        label={t('medications:delete.action')}
        onPress={checkDelete.run}
      />
      <ErrorNotice error={checkDelete.error} />
      {openSheet && (
        <ConfirmSheet
          title={t(`medications:${openSheet}.title`, {name})}
          message={t(`medications:${openSheet}.message`)}
          command={openSheet === 'delete' ? deleteCommand : archiveCommand}
          actions={openSheet === 'delete' ? deleteActions : archiveActions}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
};
