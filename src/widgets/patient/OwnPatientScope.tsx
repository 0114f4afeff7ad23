import {getLocalDate} from '@lidwell/core';
import type {PropsWithChildren} from 'react';
import {useStore} from 'zustand';

import {
  PatientContext,
  usePatientSummaryQuery,
} from '../../features/patient/patientContext';
import {useNow} from '../../features/patient/useNow';
import {useSession} from '../../features/session/sessionContext';
import {LaunchPage} from '../feedback/LaunchPage';

/** Provides the signed-in account as the patient. */
export const OwnPatientScope = ({children}: PropsWithChildren) => {
  const {store, pillbox} = useSession();
  const summary = usePatientSummaryQuery(store.ownerId).data;
  const isConnected = useStore(
    pillbox.state,
    ({status}) => status === 'connected' || status === 'syncing',
  );
  const now = useNow(summary?.loadedAt);
  if (!summary) {
    return <LaunchPage />;
  }
  const today = getLocalDate(now, summary.settings.timezone);
  const pillboxSync = summary.device && {
    isConnected,
    lastSeenAt: summary.device.lastSeenAt,
  };
  return (
    <PatientContext
      value={{...summary, isReadOnly: false, now, today, pillboxSync}}>
      {children}
    </PatientContext>
  );
};
