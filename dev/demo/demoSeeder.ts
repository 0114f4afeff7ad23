import {Mutex} from 'async-mutex';

import type {BenchBackend} from '../server/benchBackend';
import {
  linkCaregiver,
  pushChanges,
  setDisplayName,
  signInThroughApi,
  type ApiAccount,
} from './apiAccount';
import {DEMO_ACCOUNTS, DEMO_MEDICATIONS, type DemoRole} from './demoAccounts';
import {generateHistory} from './generateHistory';

const DAY_COUNT = 90;
const SEED = 7;

const isSignedIn = async ({client}: ApiAccount): Promise<boolean> =>
  (await client.get('/sync/pull', {validateStatus: null})).status === 200;

/** Returns a function that creates whichever demo account is missing, and leaves an existing one unchanged. */
export const createDemoSeeder = (
  backend: BenchBackend,
): ((timezone: string) => Promise<void>) => {
  const mutex = new Mutex();
  // Sessions are reused, because each address may ask for only a few codes an hour.
  const accounts = new Map<DemoRole, ApiAccount>();

  const ensureAccount = async (role: DemoRole, timezone: string) => {
    const knownAccount = accounts.get(role);
    if (knownAccount && (await isSignedIn(knownAccount))) {
      return {account: knownAccount, isNew: false};
    }
    const {email, displayName} = DEMO_ACCOUNTS[role];
    const account = await signInThroughApi(backend, email, timezone);
    const isNew = account.profile.displayName === '';
    if (isNew && role === 'patient') {
      const history = generateHistory({
        ownerId: account.profile.id,
        medications: DEMO_MEDICATIONS,
        dayCount: DAY_COUNT,
        endInstant: backend.now(),
        timezone,
        seed: SEED,
      });
      await pushChanges(account, history);
    }
    if (isNew) {
      await setDisplayName(account, displayName);
    }
    accounts.set(role, account);
    return {account, isNew};
  };

  return timezone =>
    mutex.runExclusive(async () => {
      const patient = await ensureAccount('patient', timezone);
      const caregiver = await ensureAccount('caregiver', timezone);
      if (patient.isNew || caregiver.isNew) {
        await linkCaregiver(patient.account, caregiver.account);
      }
    });
};
