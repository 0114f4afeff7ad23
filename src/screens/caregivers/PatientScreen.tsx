import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePollWhileFocused} from '../../features/caregivers/usePollWhileFocused';
import type {MainScreenProps} from '../../features/navigation/routes';
import {useAccountState} from '../../features/session/accountState';
import {Card} from '../../shared/ui/Card';
import {Column} from '../../shared/ui/layout';
import {Screen} from '../../shared/ui/Screen';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';
import {DataAgeLines} from '../../widgets/caregivers/DataAgeLines';
import {FollowedToday} from '../../widgets/caregivers/FollowedToday';
import {useSyncRefreshControl} from '../../widgets/feedback/useSyncRefreshControl';
import {HistoryView} from '../../widgets/history/HistoryView';
import {PatientScope} from '../../widgets/patient/PatientScope';
import {DisplayZoneNotice} from '../../widgets/today/TimeBanners';

const VIEWS = ['Today', 'History'] as const;

export const PatientScreen = ({
  navigation,
  route,
}: MainScreenProps<'Patient'>) => {
  const {t} = useTranslation();
  const {ownerId} = route.params;
  const link = useAccountState().patientLinks.find(
    ({patientId}) => patientId === ownerId,
  );
  const [view, setView] = useState<(typeof VIEWS)[number]>('Today');
  const refreshControl = useSyncRefreshControl();
  usePollWhileFocused();
  return (
    <Screen
      title={link?.patientName ?? ''}
      onBack={() => navigation.goBack()}
      refreshControl={refreshControl}>
      <PatientScope ownerId={ownerId}>
        <SegmentedControl
          label={t('caregivers:view')}
          options={VIEWS.map(value => ({
            value,
            label: t(`common:tabs.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
        <Card>
          <Column gap="sm">
            <DataAgeLines />
          </Column>
        </Card>
        <DisplayZoneNotice />
        {view === 'Today' ? <FollowedToday /> : <HistoryView />}
      </PatientScope>
    </Screen>
  );
};
