import {useTranslation} from 'react-i18next';

import {usePollWhileFocused} from '../../features/caregivers/usePollWhileFocused';
import type {MainScreenProps} from '../../features/navigation/routes';
import {useAccountState} from '../../features/session/accountState';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Screen} from '../../shared/ui/Screen';
import {InviteCard} from '../../widgets/caregivers/InviteCard';
import {LinkRow} from '../../widgets/caregivers/LinkRow';

export const CaregiversScreen = ({
  navigation,
}: MainScreenProps<'Caregivers'>) => {
  const {t} = useTranslation();
  const {caregiverLinks, patientLinks} = useAccountState();
  usePollWhileFocused();
  return (
    <Screen title={t('caregivers:title')} onBack={() => navigation.goBack()}>
      <InviteCard />
      <Card title={t('caregivers:yourCaregivers')}>
        {caregiverLinks.length === 0 && (
          <AppText color="muted">{t('caregivers:noCaregivers')}</AppText>
        )}
        {caregiverLinks.map(link => (
          <LinkRow
            key={link.id}
            linkId={link.id}
            name={link.caregiverName}
            action="remove"
          />
        ))}
      </Card>
      <Card title={t('caregivers:peopleYouFollow')}>
        {patientLinks.map(link => (
          <LinkRow
            key={link.id}
            linkId={link.id}
            name={link.patientName}
            action="stopFollowing"
          />
        ))}
        <Button
          variant="tinted"
          label={t('caregivers:follow.enterCode')}
          onPress={() => navigation.navigate('FollowPatient')}
        />
      </Card>
    </Screen>
  );
};
