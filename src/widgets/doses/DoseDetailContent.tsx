import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {DoseDetail} from '../../features/doses/doseDetail';
import {useDoseDetailQuery} from '../../features/doses/doseHooks';
import {Card} from '../../shared/ui/Card';
import {StateMessage} from '../../shared/ui/StateMessage';
import {QueryContent} from '../feedback/QueryContent';
import {DoseSummaryCard} from './DoseSummaryCard';

/** Loads a dose and shows its summary above `children`. */
export const DoseDetailContent = ({
  slotId,
  children,
}: {
  slotId: string;
  children: (detail: DoseDetail) => ReactNode;
}) => {
  const {t} = useTranslation();
  const query = useDoseDetailQuery(slotId);
  return (
    <QueryContent query={query}>
      {detail =>
        detail ? (
          <>
            <DoseSummaryCard dose={detail.dose} />
            {children(detail)}
          </>
        ) : (
          <Card>
            <StateMessage
              icon="calendar"
              title={t('doses:removed.title')}
              message={t('doses:removed.message')}
            />
          </Card>
        )
      }
    </QueryContent>
  );
};
