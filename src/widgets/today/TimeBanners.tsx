import {haveSameUtcOffset} from '@lidwell/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatTimezone} from '../../features/localisation/formatters';
import {usePatient} from '../../features/patient/patientContext';
import {useAccountState} from '../../features/session/accountState';
import {useServices} from '../../features/session/sessionContext';
import {
  declinedTimezoneValue,
  getPhoneTimezone,
} from '../../features/settings/phoneTimezone';
import {useStoreCommand} from '../../features/storage/storeHooks';
import {Notice} from '../../shared/ui/Notice';
import {showErrorToast} from '../feedback/ErrorNotice';
import {TimezoneChangeSheet} from '../settings/TimezoneChangeSheet';

export const WrongClockBanner = () => {
  const {t} = useTranslation();
  const {isPhoneClockWrong} = useAccountState();
  return (
    isPhoneClockWrong && (
      <Notice
        tone="warning"
        icon="clock"
        title={t('today:wrongClock.title')}
        message={t('today:wrongClock.message')}
      />
    )
  );
};

/** Names the zone of the times on screen when it is not the phone's. */
export const DisplayZoneNotice = () => {
  const {t} = useTranslation();
  const {settings, now} = usePatient();
  const phoneTimezone = getPhoneTimezone(useServices().locale);
  return haveSameUtcOffset(phoneTimezone, settings.timezone, now) ? null : (
    <Notice
      icon="globe"
      message={t('today:timezone.shownIn', {
        zone: formatTimezone(settings.timezone),
      })}
    />
  );
};

/** Rule 8: offers local or home time when the phone's zone differs from the profile's. */
export const TimezoneBanner = () => {
  const {t} = useTranslation();
  const {settings, now} = usePatient();
  const {declinedTimezone} = useAccountState();
  const phoneTimezone = getPhoneTimezone(useServices().locale);
  const [isConfirming, setIsConfirming] = useState(false);
  const keepHomeTime = useStoreCommand(
    ({sql}) => declinedTimezoneValue.write(sql, phoneTimezone),
    {isRepeatable: true, onError: showErrorToast},
  );

  const isOffered =
    declinedTimezone !== phoneTimezone &&
    !haveSameUtcOffset(phoneTimezone, settings.timezone, now);
  return (
    <>
      {isOffered ? (
        <Notice
          icon="globe"
          title={t('today:timezone.title', {
            zone: formatTimezone(phoneTimezone),
          })}
          message={t('today:timezone.message', {
            zone: formatTimezone(settings.timezone),
          })}
          actions={[
            {
              label: t('today:timezone.useLocal'),
              onPress: () => setIsConfirming(true),
            },
            {label: t('today:timezone.keepHome'), onPress: keepHomeTime.run},
          ]}
        />
      ) : (
        <DisplayZoneNotice />
      )}
      {isConfirming && (
        <TimezoneChangeSheet
          timezone={phoneTimezone}
          onChanged={() => setIsConfirming(false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
