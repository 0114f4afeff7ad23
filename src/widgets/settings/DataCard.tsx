import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useMainNavigation} from '../../features/navigation/routes';
import {useSession} from '../../features/session/sessionContext';
import {
  useOutboxCountQuery,
  useRejectedEntriesQuery,
} from '../../features/sync/syncHooks';
import {Card} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {ExportRow} from './ExportRow';

export const DataCard = () => {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const hasFailed = useStore(
    useSession().serverSync.state,
    state => state.hasFailed,
  );
  const outboxCount = useOutboxCountQuery().data;
  const rejectedCount = useRejectedEntriesQuery().data?.length ?? 0;
  return (
    <Card title={t('settings:data')} isList>
      <ListRow
        icon={hasFailed ? 'cloudOff' : 'refreshCw'}
        title={t('settings:backup.title')}
        details={[
          outboxCount !== undefined &&
            t('settings:backup.pending', {count: outboxCount}),
          hasFailed && t('settings:backup.offline'),
        ]}
      />
      {rejectedCount > 0 && (
        <ListRow
          icon="circleAlert"
          title={t('settings:rejected.row', {count: rejectedCount})}
          isDestructive
          onPress={() => navigation.navigate('RejectedChanges')}
        />
      )}
      <ExportRow />
    </Card>
  );
};
