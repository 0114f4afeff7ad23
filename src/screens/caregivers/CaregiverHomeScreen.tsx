import {useTranslation} from 'react-i18next';

import {usePollWhileFocused} from '../../features/caregivers/usePollWhileFocused';
import {useAccountState} from '../../features/session/accountState';
import {Screen} from '../../shared/ui/Screen';
import {PatientCard} from '../../widgets/caregivers/PatientCard';
import {useSyncRefreshControl} from '../../widgets/feedback/useSyncRefreshControl';
import {FollowedPatientScope} from '../../widgets/patient/PatientScope';
import {WrongClockBanner} from '../../widgets/today/TimeBanners';

export const CaregiverHomeScreen = () => {
  const {t} = useTranslation();
  const {patientLinks} = useAccountState();
  const refreshControl = useSyncRefreshControl();
  usePollWhileFocused();
  return (
    <Screen title={t('common:tabs.Following')} refreshControl={refreshControl}>
      <WrongClockBanner />
      {patientLinks.map(link => (
        <FollowedPatientScope key={link.id} ownerId={link.patientId}>
          <PatientCard />
        </FollowedPatientScope>
      ))}
    </Screen>
  );
};
