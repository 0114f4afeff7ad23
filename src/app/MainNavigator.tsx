import {createNativeStackNavigator} from '@react-navigation/native-stack';

import type {MainParamList} from '../features/navigation/routes';
import {CaregiversScreen} from '../screens/caregivers/CaregiversScreen';
import {FollowPatientScreen} from '../screens/caregivers/FollowPatientScreen';
import {PatientScreen} from '../screens/caregivers/PatientScreen';
import {DoseDetailScreen} from '../screens/doses/DoseDetailScreen';
import {MarkDoseScreen} from '../screens/doses/MarkDoseScreen';
import {DayScreen} from '../screens/history/DayScreen';
import {MedicationEditorScreen} from '../screens/medications/MedicationEditorScreen';
import {PairDeviceScreen} from '../screens/pillbox/PairDeviceScreen';
import {RenamePillboxScreen} from '../screens/pillbox/RenamePillboxScreen';
import {DoseTimingScreen} from '../screens/settings/DoseTimingScreen';
import {EditNameScreen} from '../screens/settings/EditNameScreen';
import {RejectedChangesScreen} from '../screens/settings/RejectedChangesScreen';
import {TimezoneScreen} from '../screens/settings/TimezoneScreen';
import {TabNavigator} from './TabNavigator';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<MainParamList>();

export const MainNavigator = () => (
  <ThemedNavigationContainer>
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="DoseDetail" component={DoseDetailScreen} />
      <Stack.Screen name="MarkDose" component={MarkDoseScreen} />
      <Stack.Screen name="Day" component={DayScreen} />
      <Stack.Screen
        name="MedicationEditor"
        component={MedicationEditorScreen}
      />
      <Stack.Screen name="Patient" component={PatientScreen} />
      <Stack.Screen name="PairDevice" component={PairDeviceScreen} />
      <Stack.Screen name="RenamePillbox" component={RenamePillboxScreen} />
      <Stack.Screen name="EditName" component={EditNameScreen} />
      <Stack.Screen name="Timezone" component={TimezoneScreen} />
      <Stack.Screen name="DoseTiming" component={DoseTimingScreen} />
      <Stack.Screen name="Caregivers" component={CaregiversScreen} />
      <Stack.Screen name="FollowPatient" component={FollowPatientScreen} />
      <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
    </Stack.Navigator>
  </ThemedNavigationContainer>
);
