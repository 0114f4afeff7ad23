import {useTranslation} from 'react-i18next';

import {useCommand} from '../../features/forms/useCommand';
import type {MainScreenProps} from '../../features/navigation/routes';
import {useTimeFormat} from '../../features/patient/patientContext';
import {useSession} from '../../features/session/sessionContext';
import type {OutboxEntry} from '../../features/storage/outboxRepository';
import {useRejectedEntriesQuery} from '../../features/sync/syncHooks';
import {Card} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {Notice} from '../../shared/ui/Notice';
import {PagedList} from '../../shared/ui/PagedList';
import {Screen} from '../../shared/ui/Screen';
import {StateMessage} from '../../shared/ui/StateMessage';
import {showErrorToast} from '../../widgets/feedback/ErrorNotice';
import {QueryContent} from '../../widgets/feedback/QueryContent';

export const RejectedChangesScreen = ({
  navigation,
}: MainScreenProps<'RejectedChanges'>) => {
  const {t} = useTranslation();
  const {serverSync} = useSession();
  const {formatDateTime} = useTimeFormat();
  const entriesQuery = useRejectedEntriesQuery();
  const retry = useCommand(() => serverSync.retryRejectedChanges(), {
    isRepeatable: true,
    onError: showErrorToast,
  });

  const renderEntry = ({sequence, change, rejectionMessage}: OutboxEntry) => (
    <ListRow
      key={sequence}
      title={t(`settings:rejected.type.${change.type}`)}
      details={[
        change.type === 'medication' && change.record.name,
        t('settings:rejected.savedAt', {
          when: formatDateTime(change.record.updatedAt),
        }),
        t('settings:rejected.reason', {reason: rejectionMessage}),
      ]}
    />
  );

  return (
    <Screen
      title={t('settings:rejected.title')}
      onBack={() => navigation.goBack()}>
      <QueryContent query={entriesQuery}>
        {entries =>
          entries.length === 0 ? (
            <Card>
              <StateMessage
                icon="circleCheck"
                tone="success"
                title={t('settings:rejected.empty')}
              />
            </Card>
          ) : (
            <>
              <Notice
                tone="warning"
                message={t('settings:rejected.message')}
                actions={[
                  {
                    label: t('common:retry'),
                    isBusy: retry.isPending,
                    onPress: retry.run,
                  },
                ]}
              />
              <Card isList>
                <PagedList
                  items={entries}
                  initialCount={10}
                  renderItem={renderEntry}
                />
              </Card>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
};
