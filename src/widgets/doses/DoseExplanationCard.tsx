import {useTranslation} from 'react-i18next';

import type {DoseDetail} from '../../features/doses/doseDetail';
import {explainDose} from '../../features/doses/doseExplanation';
import {usePatient, useTimeFormat} from '../../features/patient/patientContext';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';

export const DoseExplanationCard = ({detail}: {detail: DoseDetail}) => {
  const {t} = useTranslation();
  const patient = usePatient();
  const {uses24HourClock} = useTimeFormat();
  const {mark, note} = detail.dose;
  return (
    <Card title={t('doses:why.title')}>
      {explainDose(detail, patient, uses24HourClock).map((sentence, index) => (
        <AppText key={index}>{sentence}</AppText>
      ))}
      {mark !== null && note ? (
        <AppText color="muted">{t(`doses:why.note.${mark}`, {note})}</AppText>
      ) : null}
    </Card>
  );
};
