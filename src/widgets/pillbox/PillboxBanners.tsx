import {useTranslation} from 'react-i18next';

import {useMainNavigation} from '../../features/navigation/routes';
import {usePatient} from '../../features/patient/patientContext';
import {isBatteryLow} from '../../features/pillbox/battery';
import type {PillboxProblem} from '../../features/pillbox/PillboxController';
import {usePillboxState} from '../../features/pillbox/pillboxHooks';
import {useServices, useSession} from '../../features/session/sessionContext';
import type {ButtonProps} from '../../shared/ui/Button';
import {Notice} from '../../shared/ui/Notice';
import {showErrorToast} from '../feedback/ErrorNotice';

export const LowBatteryBanner = () => {
  const {t} = useTranslation();
  const {device} = usePatient();
  if (!device || !isBatteryLow(device)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="batteryLow"
      title={t('pillbox:lowBattery.title', {percent: device.batteryPct})}
      message={t('pillbox:lowBattery.message')}
    />
  );
};

const ProblemBanner = ({problem}: {problem: PillboxProblem}) => {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {permissions} = useServices();
  const {pillbox} = useSession();
  const retryAction = {
    label: t('common:retry'),
    onPress: () => void pillbox.sync(),
  };
  const actionsByProblem: Partial<Record<PillboxProblem, ButtonProps[]>> = {
    permissionDenied: [
      {
        label: t('common:openSettings'),
        onPress: () =>
          void permissions.openSettings('application').catch(showErrorToast),
      },
    ],
    bondLost: [
      {
        label: t('pillbox:pairAgain'),
        onPress: () => navigation.navigate('PairDevice'),
      },
    ],
    storageFailed: [retryAction],
    syncFailed: [retryAction],
  };
  return (
    <Notice
      tone="warning"
      icon="triangleAlert"
      title={t(`pillbox:problem.${problem}.title`)}
      message={t(`pillbox:problem.${problem}.message`)}
      actions={actionsByProblem[problem]}
    />
  );
};

export const PillboxBanners = () => {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {pillbox} = useSession();
  const {device} = usePatient();
  const {status, problem, hasLostOpenings} = usePillboxState();
  return (
    <>
      {status === 'needsConnection' && device && (
        <Notice
          icon="bluetooth"
          message={t('pillbox:needsConnection', {nickname: device.nickname})}
          actions={[
            {
              label: t('pillbox:connectThisPhone'),
              onPress: () => navigation.navigate('PairDevice'),
            },
          ]}
        />
      )}
      {problem && <ProblemBanner problem={problem} />}
      <LowBatteryBanner />
      {hasLostOpenings && (
        <Notice
          tone="warning"
          icon="triangleAlert"
          title={t('pillbox:lostOpenings.title')}
          message={t('pillbox:lostOpenings.message')}
          actions={[
            {
              label: t('pillbox:lostOpenings.dismiss'),
              onPress: () =>
                void pillbox.dismissOverflowNotice().catch(showErrorToast),
            },
          ]}
        />
      )}
    </>
  );
};
