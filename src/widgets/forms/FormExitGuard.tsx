import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '../feedback/ConfirmSheet';

/** Asks before a screen with unsaved changes closes, and closes it once `isComplete`. */
export const FormExitGuard = ({
  hasChanges,
  isComplete,
}: {
  hasChanges: boolean;
  isComplete: boolean;
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges && !isComplete, ({data}) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isComplete) {
      navigation.goBack();
    }
  }, [isComplete, navigation]);

  return (
    blockedAction && (
      <ConfirmSheet
        title={t('common:discard.title')}
        message={t('common:discard.message')}
        actions={[
          {
            variant: 'danger',
            label: t('common:discard.confirm'),
            onPress: () => navigation.dispatch(blockedAction),
          },
        ]}
        cancelLabel={t('common:discard.keepEditing')}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};
