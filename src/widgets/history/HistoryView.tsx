import type {LocalDate} from '@lidwell/core';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {HistorySummary} from '../../features/history/historySummary';
import {useHistoryQuery} from '../../features/history/useHistoryQuery';
import {useMainNavigation} from '../../features/navigation/routes';
import {usePatient} from '../../features/patient/patientContext';
import {Card} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {PagedList} from '../../shared/ui/PagedList';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';
import {DoseRow} from '../doses/DoseRow';
import {OpeningsCard} from '../doses/OpeningsCard';
import {QueryContent} from '../feedback/QueryContent';
import {AdherenceCard} from './AdherenceCard';
import {HeatGrid} from './HeatGrid';
import {TimeOfDayCard} from './TimeOfDayCard';

const DAY_COUNTS = [7, 30, 90];

// Memoised, so that the charts render again only when their data changes.
const HistorySections = memo(
  ({ownerId, summary}: {ownerId: string; summary: HistorySummary}) => {
    const {t} = useTranslation();
    const navigation = useMainNavigation();
    const openDay = (date: LocalDate) =>
      navigation.navigate('Day', {ownerId, date});
    return (
      <>
        <AdherenceCard summary={summary} onSelectDay={openDay} />
        {summary.medications.length > 0 && (
          <HeatGrid summary={summary} onSelectDay={openDay} />
        )}
        {summary.adherence !== null && (
          <>
            <TimeOfDayCard timesOfDay={summary.timesOfDay} />
            <Card title={t('history:missedDoses')} isList>
              {summary.missedDoses.length === 0 && (
                <ListRow
                  icon="circleCheck"
                  title={t('history:noMissedDoses')}
                />
              )}
              <PagedList
                items={summary.missedDoses}
                initialCount={3}
                renderItem={dose => (
                  <DoseRow key={dose.id} dose={dose} showsDate />
                )}
              />
            </Card>
          </>
        )}
        <OpeningsCard openings={summary.unscheduledOpenings} />
      </>
    );
  },
);

export const HistoryView = () => {
  const {t} = useTranslation();
  const {ownerId} = usePatient();
  const [dayCount, setDayCount] = useState(7);
  const query = useHistoryQuery(dayCount);
  return (
    <>
      <SegmentedControl
        label={t('history:range')}
        options={DAY_COUNTS.map(count => ({
          value: count,
          label: t('history:days', {count}),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryContent query={query}>
        {summary => <HistorySections ownerId={ownerId} summary={summary} />}
      </QueryContent>
    </>
  );
};
