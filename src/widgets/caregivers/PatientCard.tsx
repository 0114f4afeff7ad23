import {calculateAdherence, countStatuses} from '@lidwell/core';
import {useTranslation} from 'react-i18next';

import {useDayLogQuery} from '../../features/doses/doseHooks';
import {formatPercentage} from '../../features/localisation/formatters';
import {useMainNavigation} from '../../features/navigation/routes';
import {usePatient} from '../../features/patient/patientContext';
import {getPatientName} from '../../features/patient/patientSummary';
import {isBatteryLow} from '../../features/pillbox/battery';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {Icon} from '../../shared/ui/Icon';
import {IconLine} from '../../shared/ui/IconLine';
import {Column, Row} from '../../shared/ui/layout';
import {Touchable} from '../../shared/ui/Touchable';
import {UnconfirmedMissesLine} from '../doses/UnconfirmedMissesLine';
import {LastOpeningLine} from '../today/LastOpeningLine';
import {DataAgeLines} from './DataAgeLines';

export const PatientCard = () => {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {ownerId, profile, device, now, today} = usePatient();
  const doses = useDayLogQuery(today).data?.doses ?? [];
  const counts = countStatuses(doses, now);
  return (
    <Touchable onPress={() => navigation.navigate('Patient', {ownerId})}>
      <Card>
        <Row>
          <Column gap="xs" fillsRow>
            <AppText variant="title">{getPatientName(profile)}</AppText>
            <AppText variant="strong" color="primary">
              {t('caregivers:adherenceToday', {
                percentage: formatPercentage(calculateAdherence(counts)),
              })}
            </AppText>
          </Column>
          <Icon name="chevronRight" />
        </Row>
        <Column gap="sm">
          {counts.missed > 0 && (
            <IconLine
              icon="circleX"
              color="error"
              text={t('caregivers:missedToday', {count: counts.missed})}
            />
          )}
          <UnconfirmedMissesLine slots={doses} />
          {device && isBatteryLow(device) && (
            <IconLine
              icon="batteryLow"
              color="error"
              text={t('pillbox:lowBattery.title', {percent: device.batteryPct})}
            />
          )}
          <LastOpeningLine />
          <DataAgeLines />
        </Column>
      </Card>
    </Touchable>
  );
};
