import type {LocalDate} from '@lidwell/core';
import {useTranslation} from 'react-i18next';

import type {HistorySummary} from '../../features/history/historySummary';
import {formatPercentage} from '../../features/localisation/formatters';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {Column} from '../../shared/ui/layout';
import {UnconfirmedMissesLine} from '../doses/UnconfirmedMissesLine';
import {AdherenceChart} from './AdherenceChart';

type AdherenceCardProps = {
  summary: HistorySummary;
  onSelectDay: (date: LocalDate) => void;
};

export const AdherenceCard = ({
  summary: {adherence, counts, days, missedDoses},
  onSelectDay,
}: AdherenceCardProps) => {
  const {t} = useTranslation();
  const countsText = (['taken', 'late', 'missed', 'skipped'] as const)
    .map(status => t(`history:count.${status}`, {count: counts[status]}))
    .join(', ');
  return (
    <Card>
      <Column accessible gap="xs">
        <AppText variant="label" color="primary">
          {t('history:adherence')}
        </AppText>
        <AppText role="heading" variant="display">
          {formatPercentage(adherence)}
        </AppText>
        <AppText color="muted">
          {adherence === null ? t('history:empty') : countsText}
        </AppText>
      </Column>
      <UnconfirmedMissesLine slots={missedDoses} />
      <AdherenceChart days={days} onSelectDay={onSelectDay} />
    </Card>
  );
};
