import type {LocalDate} from '@lidwell/core';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {Dose} from '../../features/doses/doseQueries';
import {formatDate} from '../../features/localisation/formatters';
import {Card} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {DoseRow} from './DoseRow';

type DayDosesProps = {date: LocalDate; doses: readonly Dose[]};

export const DayDoses = ({date, doses}: DayDosesProps) => {
  const {t} = useTranslation();
  return (
    <Card title={formatDate(date, 'long')} isList>
      {doses.length === 0 && (
        <ListRow icon="calendar" title={t('doses:noDoses')} />
      )}
      {sortBy(doses, ['scheduledAt', 'name']).map(dose => (
        <DoseRow key={dose.id} dose={dose} showsDate={dose.date !== date} />
      ))}
    </Card>
  );
};
