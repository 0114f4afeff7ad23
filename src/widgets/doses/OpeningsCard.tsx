import type {LidEvent} from '@lidwell/core';
import {upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useTimeFormat} from '../../features/patient/patientContext';
import {Card} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {PagedList} from '../../shared/ui/PagedList';

export const OpeningsCard = ({openings}: {openings: readonly LidEvent[]}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useTimeFormat();
  if (openings.length === 0) {
    return null;
  }

  const renderOpening = ({
    id,
    openedAt,
    timeUnknown,
    compartment,
  }: LidEvent) => (
    <ListRow
      key={id}
      icon="packageOpen"
      title={
        timeUnknown
          ? t('doses:opening.timeUnknown')
          : upperFirst(formatDateTime(openedAt))
      }
      details={[
        compartment !== null && t('doses:compartment', {compartment}),
        timeUnknown
          ? t('doses:timeUnknownDetail', {when: formatDateTime(openedAt)})
          : t('doses:notCounted'),
      ]}
    />
  );
  return (
    <Card title={t('doses:unscheduledOpenings')} isList>
      <PagedList
        items={[...openings].reverse()}
        initialCount={3}
        renderItem={renderOpening}
      />
    </Card>
  );
};
