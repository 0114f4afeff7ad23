import {getSlotStatus, isAwaitingSync} from '@lidwell/core';
import {compact, upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {Dose} from '../../features/doses/doseQueries';
import {
  formatAmount,
  formatMedicationName,
} from '../../features/localisation/formatters';
import {usePatient, useTimeFormat} from '../../features/patient/patientContext';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {Column, Row} from '../../shared/ui/layout';
import {useIsStackedLayout} from '../../shared/ui/themeHooks';
import {MedicationEmblem} from '../medications/MedicationEmblem';
import {StatusBadge} from './StatusBadge';
import {useDoseZoneLabel} from './useDoseZoneLabel';

export const DoseSummaryCard = ({dose}: {dose: Dose}) => {
  const {t} = useTranslation();
  const {now, pillboxSync} = usePatient();
  const {formatDateTime} = useTimeFormat();
  const zoneLabel = useDoseZoneLabel(dose);
  const isStacked = useIsStackedLayout();
  const {compartment} = dose;
  return (
    <Card>
      <Row>
        <Column gap="xs" fillsRow>
          <AppText variant="title">{formatMedicationName(dose)}</AppText>
          <AppText>
            {compact([
              upperFirst(formatDateTime(dose.scheduledAt, dose.timezone)),
              zoneLabel,
            ]).join(', ')}
          </AppText>
          <AppText color="muted">
            {compact([
              formatAmount(dose),
              compartment !== null && t('doses:compartment', {compartment}),
            ]).join(' · ')}
          </AppText>
        </Column>
        {!isStacked && (
          <MedicationEmblem doseUnit={dose.doseUnit} colour={dose.colour} />
        )}
      </Row>
      <StatusBadge
        status={getSlotStatus(dose, now)}
        isAwaitingSync={isAwaitingSync(dose, now, pillboxSync)}
      />
    </Card>
  );
};
