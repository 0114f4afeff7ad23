import {getLocalDate} from '@lidwell/core';
import {useEffect, type PropsWithChildren} from 'react';

import {getFollowedSyncState} from '../../features/caregivers/dataFreshness';
import {useMainNavigation} from '../../features/navigation/routes';
import {
  PatientContext,
  usePatientSummaryQuery,
} from '../../features/patient/patientContext';
import {useNow} from '../../features/patient/useNow';
import {useAccountState} from '../../features/session/accountState';
import {useSession} from '../../features/session/sessionContext';
import {usePullStateQuery} from '../../features/sync/syncHooks';

type ScopeProps = PropsWithChildren<{ownerId: string}>;

/** Provides a followed patient, read-only and by the server's clock. */
export const FollowedPatientScope = ({ownerId, children}: ScopeProps) => {
  const summary = usePatientSummaryQuery(ownerId).data;
  const pullState = usePullStateQuery().data;
  const now = useNow(summary?.loadedAt, pullState?.serverClockOffsetMs);
  if (!summary || !pullState?.lastPulledAt) {
    return null;
  }
  const today = getLocalDate(now, summary.settings.timezone);
  const pillboxSync = getFollowedSyncState(
    summary.device,
    pullState.lastPulledAt,
    now,
  );
  return (
    <PatientContext
      value={{...summary, isReadOnly: true, now, today, pillboxSync}}>
      {children}
    </PatientContext>
  );
};

/** Provides the patient that a route names, and closes the screen when access to that patient ends. */
export const PatientScope = ({ownerId, children}: ScopeProps) => {
  const navigation = useMainNavigation();
  const isOwnAccount = useSession().store.ownerId === ownerId;
  const isFollowed = useAccountState().patientLinks.some(
    link => link.patientId === ownerId,
  );

  useEffect(() => {
    if (!isOwnAccount && !isFollowed) {
      navigation.popTo('Tabs');
    }
  }, [isOwnAccount, isFollowed, navigation]);

  return isOwnAccount ? (
    children
  ) : (
    <FollowedPatientScope ownerId={ownerId}>{children}</FollowedPatientScope>
  );
};
