import {emailField} from '@lidwell/core';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useStore} from 'zustand';

import {useCommand} from '../../features/forms/useCommand';
import {useSchemaForm} from '../../features/forms/useSchemaForm';
import type {AuthScreenProps} from '../../features/navigation/routes';
import {useRuntime} from '../../features/session/sessionContext';
import {Button} from '../../shared/ui/Button';
import {FormTextField} from '../../shared/ui/FormTextField';
import {Notice} from '../../shared/ui/Notice';
import {BrandedPage} from '../../widgets/auth/BrandedPage';
import {SignOutButton} from '../../widgets/auth/SignOutButton';
import {ErrorNotice} from '../../widgets/feedback/ErrorNotice';

const emailFormSchema = z.object({email: emailField});

export const EmailScreen = ({navigation}: AuthScreenProps<'Welcome'>) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {status, email: previousEmail} = useStore(runtime.state);
  const isExpired = status === 'expired';
  const {control, handleSubmit} = useSchemaForm(emailFormSchema, {
    email: previousEmail ?? '',
  });
  const requestCode = useCommand(
    (email: string) => runtime.requestSignInCode(email),
    {
      isRepeatable: true,
      onSuccess: (_result, email) => navigation.navigate('Code', {email}),
    },
  );
  const submitForm = () =>
    void handleSubmit(({email}) => requestCode.run(email))();

  return (
    <BrandedPage
      title={t(isExpired ? 'auth:expired.title' : 'auth:welcome.title')}
      message={t(isExpired ? 'auth:expired.message' : 'auth:welcome.message')}>
      <FormTextField
        control={control}
        name="email"
        label={t('auth:email')}
        hint={t('auth:emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={requestCode.error} />
      <Button
        label={t(requestCode.error ? 'common:retry' : 'auth:sendCode')}
        isBusy={requestCode.isPending}
        onPress={submitForm}
      />
      {isExpired && <SignOutButton />}
      <Notice message={t('common:disclaimer')} />
    </BrandedPage>
  );
};
