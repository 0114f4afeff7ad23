import {useTranslation} from 'react-i18next';

import {usePatient, useTimeFormat} from '../../features/patient/patientContext';
import {IconLine} from '../../shared/ui/IconLine';

export const LastOpeningLine = () => {
  const {t} = useTranslation();
  const {lastOpening, hasLaterUndatedOpening, device, pillboxSync} =
    usePatient();
  const {formatDateTime} = useTimeFormat();
  if (hasLaterUndatedOpening) {
    return <IconLine icon="packageOpen" text={t('today:lastOpenedUnknown')} />;
  }
  if (!lastOpening) {
    return (
      device && <IconLine icon="packageOpen" text={t('today:noOpening')} />
    );
  }
  // Out of range, the box may have been opened since, so the text must not claim to know its last opening.
  const key =
    device && pillboxSync?.isConnected
      ? 'today:lastOpened'
      : 'today:lastOpeningReceived';
  return (
    <IconLine
      icon="packageOpen"
      text={t(key, {when: formatDateTime(lastOpening.openedAt)})}
    />
  );
};
