import {createNativeStackNavigator} from '@react-navigation/native-stack';

import type {AuthParamList} from '../features/navigation/routes';
import {CodeScreen} from '../screens/auth/CodeScreen';
import {EmailScreen} from '../screens/auth/EmailScreen';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<AuthParamList>();

export const AuthNavigator = () => (
  <ThemedNavigationContainer>
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Welcome" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  </ThemedNavigationContainer>
);
