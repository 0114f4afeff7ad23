import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useEffect} from 'react';

import {
  useMainNavigation,
  type TabParamList,
} from '../features/navigation/routes';
import {usePatient} from '../features/patient/patientContext';
import {useAccountState} from '../features/session/accountState';
import {useServices, useSession} from '../features/session/sessionContext';
import {CaregiverHomeScreen} from '../screens/caregivers/CaregiverHomeScreen';
import {HistoryScreen} from '../screens/history/HistoryScreen';
import {MedicationsScreen} from '../screens/medications/MedicationsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TodayScreen} from '../screens/today/TodayScreen';
import {TabBar} from '../widgets/navigation/TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const useOpenPressedReminder = (): void => {
  const navigation = useMainNavigation();
  const {notifications} = useServices();
  const {ownerId} = useSession().store;
  useEffect(
    () =>
      notifications.onReminderPress(slotId =>
        navigation.navigate('DoseDetail', {ownerId, slotId}),
      ),
    [navigation, notifications, ownerId],
  );
};

export const TabNavigator = () => {
  const isCaregiver = useAccountState().patientLinks.length > 0;
  const isPatient = usePatient().medications.length > 0;
  useOpenPressedReminder();
  return (
    <Tabs.Navigator
      initialRouteName={isCaregiver && !isPatient ? 'Following' : 'Today'}
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Medications" component={MedicationsScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      {isCaregiver && (
        <Tabs.Screen name="Following" component={CaregiverHomeScreen} />
      )}
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
};
