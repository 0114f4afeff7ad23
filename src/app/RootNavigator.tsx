import {useEffect} from 'react';
import {useStore} from 'zustand';

import {
  AccountStateContext,
  useAccountStateQuery,
} from '../features/session/accountState';
import {SessionContext, useRuntime} from '../features/session/sessionContext';
import {useStoreInvalidation} from '../features/storage/storeHooks';
import {RecoveryScreen} from '../screens/startup/RecoveryScreen';
import {RestoreScreen} from '../screens/startup/RestoreScreen';
import {LaunchPage} from '../widgets/feedback/LaunchPage';
import {OwnPatientScope} from '../widgets/patient/OwnPatientScope';
import {AuthNavigator} from './AuthNavigator';
import {MainNavigator} from './MainNavigator';
import {OnboardingNavigator} from './OnboardingNavigator';

const AccountNavigator = ({isExpired}: {isExpired: boolean}) => {
  useStoreInvalidation();
  const accountState = useAccountStateQuery().data;
  if (isExpired) {
    return <AuthNavigator />;
  }
  if (!accountState) {
    return <LaunchPage />;
  }
  if (!accountState.isRestored) {
    return <RestoreScreen />;
  }
  return (
    <AccountStateContext value={accountState}>
      <OwnPatientScope>
        {accountState.isOnboarded ? <MainNavigator /> : <OnboardingNavigator />}
      </OwnPatientScope>
    </AccountStateContext>
  );
};

/** Selects sign-in, restore, onboarding or the main screens from the runtime's state. */
export const RootNavigator = () => {
  const runtime = useRuntime();
  const {status, session} = useStore(runtime.state);

  useEffect(() => void runtime.start(), [runtime]);

  if (status === 'starting') {
    return <LaunchPage />;
  }
  if (status === 'failed') {
    return <RecoveryScreen onRetry={() => void runtime.start()} />;
  }
  if (!session) {
    return <AuthNavigator />;
  }
  return (
    <SessionContext key={session.store.ownerId} value={session}>
      <AccountNavigator isExpired={status === 'expired'} />
    </SessionContext>
  );
};
