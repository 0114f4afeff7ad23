import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {createInvite} from '../../features/api/caregiverRequests';
import {useCommand} from '../../features/forms/useCommand';
import {useTimeFormat} from '../../features/patient/patientContext';
import {useServices, useSession} from '../../features/session/sessionContext';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {showToast} from '../../shared/ui/ToastHost';
import {ErrorNotice} from '../feedback/ErrorNotice';

export const InviteCard = () => {
  const {t} = useTranslation();
  const {client} = useSession();
  const {copyToClipboard} = useServices();
  const {formatDateTime} = useTimeFormat();
  const inviteCommand = useCommand(() => createInvite(client), {
    isRepeatable: true,
  });
  const invite = inviteCommand.data;

  const copyCode = (code: string) => {
    copyToClipboard(code);
    showToast('success', t('caregivers:invite.copied'));
  };

  return (
    <Card title={t('caregivers:invite.title')}>
      <AppText>{t('caregivers:invite.shares')}</AppText>
      {invite && (
        <>
          <AppText
            variant="display"
            color="primary"
            isCentered
            selectable
            style={styles.code}>
            {invite.code}
          </AppText>
          <AppText color="muted" isCentered>
            {t('caregivers:invite.expires', {
              when: formatDateTime(invite.expiresAt),
            })}
          </AppText>
          <Button
            icon="copy"
            label={t('caregivers:invite.copy')}
            onPress={() => copyCode(invite.code)}
          />
        </>
      )}
      <ErrorNotice error={inviteCommand.error} />
      <Button
        variant={invite ? 'secondary' : 'primary'}
        label={t(
          invite
            ? 'caregivers:invite.createAnother'
            : 'caregivers:invite.create',
        )}
        isBusy={inviteCommand.isPending}
        onPress={inviteCommand.run}
      />
    </Card>
  );
};

const styles = StyleSheet.create({code: {letterSpacing: 6}});
