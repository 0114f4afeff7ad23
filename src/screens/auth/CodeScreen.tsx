import {signInCodeField} from '@lidwell/core';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {getHttpStatus} from '../../features/api/client';
import {useCommand} from '../../features/forms/useCommand';
import {useSchemaForm} from '../../features/forms/useSchemaForm';
import type {AuthScreenProps} from '../../features/navigation/routes';
import {useRuntime} from '../../features/session/sessionContext';
import {Button} from '../../shared/ui/Button';
import {FormTextField} from '../../shared/ui/FormTextField';
import {showToast} from '../../shared/ui/ToastHost';
import {BrandedPage} from '../../widgets/auth/BrandedPage';
import {ErrorNotice} from '../../widgets/feedback/ErrorNotice';

const codeFormSchema = z.object({code: signInCodeField});

export const CodeScreen = ({navigation, route}: AuthScreenProps<'Code'>) => {
  const {t} = useTranslation();
  const {email} = route.params;
  const runtime = useRuntime();
  const {control, handleSubmit} = useSchemaForm(codeFormSchema, {code: ''});
  const signIn = useCommand((code: string) => runtime.signIn(email, code));
  const resendCode = useCommand(() => runtime.requestSignInCode(email), {
    isRepeatable: true,
    onSuccess: () => showToast('success', t('auth:code.resent')),
  });
  const submitForm = () => void handleSubmit(({code}) => signIn.run(code))();
  const isCodeRejected = getHttpStatus(signIn.error) === 401;
  const requestError = isCodeRejected ? null : signIn.error;

  return (
    <BrandedPage
      title={t('auth:code.title')}
      message={t('auth:code.message', {email})}>
      <FormTextField
        control={control}
        name="code"
        label={t('auth:code.label')}
        error={isCodeRejected ? t('auth:code.rejected') : undefined}
        isCode
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={requestError} />
      <Button
        label={t(requestError ? 'common:retry' : 'auth:signIn')}
        isBusy={signIn.isPending}
        onPress={submitForm}
      />
      <ErrorNotice error={resendCode.error} />
      <Button
        variant="tinted"
        label={t('auth:code.resend')}
        isBusy={resendCode.isPending}
        onPress={resendCode.run}
      />
      <Button
        variant="secondary"
        label={t('auth:code.changeEmail')}
        onPress={() => navigation.goBack()}
      />
    </BrandedPage>
  );
};
