import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {LoadingPlaceholder} from '../../shared/ui/LoadingPlaceholder';
import {StateMessage} from '../../shared/ui/StateMessage';

type QueryContentProps<Data> = {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
};

/** Renders a query's loading and error states. A failed refetch hides the old data, which may be a wrong status. */
export const QueryContent = <Data,>({
  query,
  children,
}: QueryContentProps<Data>) => {
  const {t} = useTranslation();
  if (query.isError) {
    return (
      <Card>
        <StateMessage
          icon="circleAlert"
          tone="danger"
          title={t('common:loadFailed.title')}
          message={t('common:loadFailed.message')}>
          <Button
            label={t('common:retry')}
            onPress={() => void query.refetch()}
          />
        </StateMessage>
      </Card>
    );
  }
  return query.isPending ? <LoadingPlaceholder /> : children(query.data);
};
