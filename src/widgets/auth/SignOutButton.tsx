import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../shared/ui/Button';
import {SignOutSheet} from './SignOutSheet';

export const SignOutButton = () => {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="logOut"
        label={t('auth:signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
};
