import {useTranslation} from 'react-i18next';

import {isDataStale} from '../../features/caregivers/dataFreshness';
import {formatAge} from '../../features/localisation/formatters';
import {usePatient} from '../../features/patient/patientContext';
import {usePullStateQuery} from '../../features/sync/syncHooks';
import {IconLine} from '../../shared/ui/IconLine';

/** Says how old a followed patient's data is: when the box was last read, and when this phone last pulled. */
export const DataAgeLines = () => {
  const {t} = useTranslation();
  const {device, now} = usePatient();
  const lastPulledAt = usePullStateQuery().data?.lastPulledAt;
  if (!lastPulledAt) {
    return null;
  }
  const age = formatAge(now - lastPulledAt);
  return (
    <>
      <IconLine
        icon="bluetooth"
        text={
          device?.lastSeenAt
            ? t('caregivers:boxSynced', {
                age: formatAge(now - device.lastSeenAt),
              })
            : t('caregivers:noPillbox')
        }
      />
      {isDataStale(lastPulledAt, now) ? (
        <IconLine
          icon="cloudOff"
          color="error"
          text={t('caregivers:stale', {age})}
        />
      ) : (
        <IconLine icon="refreshCw" text={t('caregivers:updated', {age})} />
      )}
    </>
  );
};
