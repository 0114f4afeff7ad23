import {getInstant} from '../../../core/test/builders';
import {
  buildDeviceChange,
  buildMedicationChange,
  buildScheduleChange,
} from './changes';
import type {TestServer} from './testServer';
import {linkCaregiver, setDisplayName, signIn} from './users';

/** Creates a patient with a daily 08:00 dose, a pillbox last synced at 07:12, and one caregiver. */
export const createFollowedPatient = async (
  server: TestServer,
  displayName = 'Ada',
) => {
  const [patient, caregiver] = await Promise.all([
    signIn(server),
    signIn(server),
  ]);
  await setDisplayName(patient, displayName);
  await patient.api.pushChanges([
    buildMedicationChange(patient),
    buildScheduleChange(patient),
    buildDeviceChange(patient, {lastSeenAt: getInstant('07:12')}),
  ]);
  const link = await linkCaregiver(patient, caregiver);
  await server.sweep();
  return {patient, caregiver, link};
};
