import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useServices, useSession} from '../../features/session/sessionContext';
import {Notice} from '../../shared/ui/Notice';
import {showErrorToast} from '../feedback/ErrorNotice';

export const ReminderBanner = () => {
  const {t} = useTranslation();
  const {permissions, notifications} = useServices();
  const {reminders} = useSession();
  const {isPermissionGranted, needsExactAlarmPermission, hasSchedulingFailed} =
    useStore(reminders.state);

  const enableNotifications = async () => {
    // iOS lists an app's notification settings only after it has asked once.
    const isRequestable =
      (await permissions.getStatus('notifications')) === 'requestable';
    if (
      isRequestable &&
      (await permissions.request('notifications')) === 'granted'
    ) {
      await reminders.reconcile();
    } else {
      await permissions.openSettings('notifications');
    }
  };

  if (!isPermissionGranted) {
    return (
      <Notice
        tone="warning"
        icon="bellOff"
        title={t('today:remindersOff.title')}
        message={t('today:remindersOff.message')}
        actions={[
          {
            label: t('common:openSettings'),
            onPress: () => void enableNotifications().catch(showErrorToast),
          },
        ]}
      />
    );
  }
  if (hasSchedulingFailed) {
    return (
      <Notice
        tone="danger"
        icon="bellOff"
        title={t('today:remindersFailed.title')}
        message={t('today:remindersFailed.message')}
        actions={[
          {label: t('common:retry'), onPress: () => void reminders.reconcile()},
        ]}
      />
    );
  }
  return (
    needsExactAlarmPermission && (
      <Notice
        tone="warning"
        icon="bell"
        title={t('today:inexactAlarms.title')}
        message={t('today:inexactAlarms.message')}
        actions={[
          {
            label: t('today:inexactAlarms.action'),
            onPress: () =>
              void notifications.openExactAlarmSettings().catch(showErrorToast),
          },
        ]}
      />
    )
  );
};
