import {calculateAdherence, countStatuses, type LocalDate} from '@lidwell/core';
import {useTranslation} from 'react-i18next';

import {useDayLogQuery} from '../../features/doses/doseHooks';
import {formatPercentage} from '../../features/localisation/formatters';
import {usePatient} from '../../features/patient/patientContext';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {DayDoses} from '../doses/DayDoses';
import {OpeningsCard} from '../doses/OpeningsCard';
import {UnconfirmedMissesLine} from '../doses/UnconfirmedMissesLine';
import {QueryContent} from '../feedback/QueryContent';

export const DayView = ({date}: {date: LocalDate}) => {
  const {t} = useTranslation();
  const {now} = usePatient();
  const logQuery = useDayLogQuery(date);
  return (
    <QueryContent query={logQuery}>
      {({doses, unscheduledOpenings}) => (
        <>
          <Card>
            <AppText variant="strong" color="primary">
              {t('history:dayAdherence', {
                percentage: formatPercentage(
                  calculateAdherence(countStatuses(doses, now)),
                ),
              })}
            </AppText>
            <UnconfirmedMissesLine slots={doses} />
          </Card>
          <DayDoses date={date} doses={doses} />
          <OpeningsCard openings={unscheduledOpenings} />
        </>
      )}
    </QueryContent>
  );
};
