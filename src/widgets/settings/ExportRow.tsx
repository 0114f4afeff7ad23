import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {createHistoryCsv} from '../../features/export/historyCsv';
import {useCommand} from '../../features/forms/useCommand';
import {usePatient} from '../../features/patient/patientContext';
import {useServices, useSession} from '../../features/session/sessionContext';
import {ListRow} from '../../shared/ui/ListRow';
import {showErrorToast} from '../feedback/ErrorNotice';

export const ExportRow = () => {
  const {t} = useTranslation();
  const {store} = useSession();
  const {pillboxSync} = usePatient();
  const {shareFile} = useServices();
  const [progress, setProgress] = useState(0);
  const exportHistory = useCommand(
    async () => {
      setProgress(0);
      await shareFile(await createHistoryCsv(store, pillboxSync, setProgress));
    },
    {isRepeatable: true, onError: showErrorToast},
  );
  return (
    <ListRow
      icon="share"
      title={t('settings:export.title')}
      details={[
        exportHistory.isPending
          ? t('settings:export.progress', {percent: Math.round(progress * 100)})
          : t('settings:export.detail'),
      ]}
      onPress={exportHistory.run}
    />
  );
};
