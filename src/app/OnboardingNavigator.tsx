import {createNativeStackNavigator} from '@react-navigation/native-stack';

import type {OnboardingParamList} from '../features/navigation/routes';
import {usePatient} from '../features/patient/patientContext';
import {BluetoothPermissionScreen} from '../screens/onboarding/BluetoothPermissionScreen';
import {FirstPairingScreen} from '../screens/onboarding/FirstPairingScreen';
import {InviteCodeScreen} from '../screens/onboarding/InviteCodeScreen';
import {NameScreen} from '../screens/onboarding/NameScreen';
import {NotificationPermissionScreen} from '../screens/onboarding/NotificationPermissionScreen';
import {PillboxOfferScreen} from '../screens/onboarding/PillboxOfferScreen';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<OnboardingParamList>();

export const OnboardingNavigator = () => {
  const hasName = usePatient().profile.displayName !== '';
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator
        initialRouteName={hasName ? 'Notifications' : 'Name'}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Name" component={NameScreen} />
        <Stack.Screen
          name="Notifications"
          component={NotificationPermissionScreen}
        />
        <Stack.Screen name="Bluetooth" component={BluetoothPermissionScreen} />
        <Stack.Screen name="PillboxOffer" component={PillboxOfferScreen} />
        <Stack.Screen name="Pairing" component={FirstPairingScreen} />
        <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
};
