import {inviteCodeField} from '@lidwell/core';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {followPatient} from '../../features/caregivers/caregiverCommands';
import {useCommand} from '../../features/forms/useCommand';
import {useSchemaForm} from '../../features/forms/useSchemaForm';
import {useSession} from '../../features/session/sessionContext';
import {Button} from '../../shared/ui/Button';
import {FormTextField} from '../../shared/ui/FormTextField';
import {ErrorNotice} from '../feedback/ErrorNotice';

const inviteFormSchema = z.object({code: inviteCodeField});

export const InviteCodeForm = ({onLinked}: {onLinked: () => void}) => {
  const {t} = useTranslation();
  const session = useSession();
  const {control, handleSubmit} = useSchemaForm(inviteFormSchema, {code: ''});
  const follow = useCommand((code: string) => followPatient(session, code), {
    onSuccess: () => onLinked(),
  });
  const submitForm = () => void handleSubmit(({code}) => follow.run(code))();
  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('caregivers:follow.code')}
        hint={t('caregivers:follow.hint')}
        isCode
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice
        error={follow.error}
        messagesByStatus={{
          400: t('caregivers:follow.ownCode'),
          404: t('caregivers:follow.unknownCode'),
        }}
      />
      <Button
        label={t('caregivers:follow.confirm')}
        isBusy={follow.isPending}
        onPress={submitForm}
      />
    </>
  );
};
