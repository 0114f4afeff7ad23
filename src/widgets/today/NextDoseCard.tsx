import {isAwaitingSync} from '@lidwell/core';
import {upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {DoseLog} from '../../features/doses/doseQueries';
import {listNextDoses} from '../../features/doses/todayOverview';
import {usePatient, useTimeFormat} from '../../features/patient/patientContext';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {Column} from '../../shared/ui/layout';
import {LastOpeningLine} from './LastOpeningLine';

export const NextDoseCard = ({log}: {log: DoseLog}) => {
  const {t} = useTranslation();
  const {now, pillboxSync} = usePatient();
  const {formatDateTime} = useTimeFormat();
  const nextDoses = listNextDoses(log, now);
  const [nextDose] = nextDoses;
  return (
    <Card>
      {nextDose === undefined ? (
        <AppText variant="heading">{t('today:noNextDose')}</AppText>
      ) : (
        <Column accessible gap="xs">
          <AppText variant="label" color="primary">
            {t(
              nextDose.scheduledAt > now
                ? 'today:nextDose'
                : 'today:notRecordedYet',
            )}
            {isAwaitingSync(nextDose, now, pillboxSync) &&
              `, ${t('doses:awaitingSync')}`}
          </AppText>
          <AppText variant="title">
            {upperFirst(formatDateTime(nextDose.scheduledAt))}
          </AppText>
          <AppText>
            {nextDoses
              .map(dose => dose.name)
              .sort()
              .join(', ')}
          </AppText>
        </Column>
      )}
      <LastOpeningLine />
    </Card>
  );
};
