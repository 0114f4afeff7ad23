import {useTranslation} from 'react-i18next';

import {Screen} from '../../shared/ui/Screen';
import {HistoryView} from '../../widgets/history/HistoryView';

export const HistoryScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen title={t('common:tabs.History')}>
      <HistoryView />
    </Screen>
  );
};
