import {useTranslation} from 'react-i18next';

import {formatTimezone} from '../../features/localisation/formatters';
import {useMainNavigation} from '../../features/navigation/routes';
import {usePatient} from '../../features/patient/patientContext';
import {useAccountState} from '../../features/session/accountState';
import {Card} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {Notice} from '../../shared/ui/Notice';
import {Screen} from '../../shared/ui/Screen';
import {PillboxSettingsCard} from '../../widgets/pillbox/PillboxSettingsCard';
import {AccountCard} from '../../widgets/settings/AccountCard';
import {DataCard} from '../../widgets/settings/DataCard';

export const SettingsScreen = () => {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {settings} = usePatient();
  const {caregiverLinks} = useAccountState();
  return (
    <Screen title={t('common:tabs.Settings')}>
      <Card isList>
        <ListRow
          icon="bell"
          title={t('settings:doseTiming')}
          details={[
            t('settings:reminders.summary', {count: settings.repeatMinutes}),
          ]}
          onPress={() => navigation.navigate('DoseTiming')}
        />
        <ListRow
          icon="globe"
          title={t('settings:timezone.title')}
          details={[formatTimezone(settings.timezone)]}
          onPress={() => navigation.navigate('Timezone')}
        />
        <ListRow
          icon="users"
          title={t('caregivers:title')}
          details={[
            caregiverLinks.map(link => link.caregiverName).join(', ') ||
              t('caregivers:summary'),
          ]}
          onPress={() => navigation.navigate('Caregivers')}
        />
      </Card>
      <PillboxSettingsCard />
      <DataCard />
      <AccountCard />
      <Notice message={t('common:disclaimer')} />
    </Screen>
  );
};
