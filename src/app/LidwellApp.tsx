import {QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {i18n} from '../features/localisation/i18n';
import type {AppRuntime} from '../features/session/AppRuntime';
import {RuntimeContext} from '../features/session/sessionContext';
import {RecoveryScreen} from '../screens/startup/RecoveryScreen';
import {DarkModeContext} from '../shared/ui/themeHooks';
import {ToastHost} from '../shared/ui/ToastHost';
import {createQueryClient} from './createQueryClient';
import {RootNavigator} from './RootNavigator';

export const LidwellApp = ({runtime}: {runtime: AppRuntime}) => {
  const {logError} = runtime.services;
  const [queryClient] = useState(() => createQueryClient(logError));
  const isDark = useColorScheme() === 'dark';
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <DarkModeContext value={isDark}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar
                  barStyle={isDark ? 'light-content' : 'dark-content'}
                />
                <ErrorBoundary
                  fallbackRender={({resetErrorBoundary}) => (
                    <RecoveryScreen onRetry={resetErrorBoundary} />
                  )}
                  onError={error => logError('render', error)}>
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </DarkModeContext>
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
};
