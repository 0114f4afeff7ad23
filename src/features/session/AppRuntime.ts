import {Mutex} from 'async-mutex';
import {noop} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';

import type {Services} from '../../app/services';
import {
  deleteServerAccount,
  requestCode,
  revokeToken,
  verifyCode,
} from '../api/authRequests';
import {createApiClient, getHttpStatus, type ApiClient} from '../api/client';
import {
  deleteCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from '../auth/credentials';
import {getPhoneTimezone} from '../settings/phoneTimezone';
import {AccountStore, getDatabaseName} from '../storage/AccountStore';
import {AccountSession} from './AccountSession';

export type RuntimeState = {
  /** While `expired`, the user must sign in again, but the box and reminders keep working. */
  status: 'starting' | 'failed' | 'signedOut' | 'signedIn' | 'expired';
  session: AccountSession | null;
  email: string | null;
};

const SIGNED_OUT: RuntimeState = {
  status: 'signedOut',
  session: null,
  email: null,
};

/** The app without its screens. A process has one, shared by the UI and by background wake-ups. */
export class AppRuntime {
  readonly services: Services;
  readonly state = createStore<RuntimeState>(() => ({
    ...SIGNED_OUT,
    status: 'starting',
  }));

  private readonly client: ApiClient;
  private readonly transitionMutex = new Mutex();
  private credentials: Credentials | null = null;
  /** The credentials of a deletion whose response never came. A 401 for them means that it succeeded. */
  private credentialsPendingDeletion: Credentials | null = null;

  constructor(services: Services) {
    this.services = services;
    this.client = createApiClient({
      ...services,
      getToken: () => this.credentials?.token ?? null,
      onUnauthorized: () =>
        void this.expireToken().catch((error: unknown) =>
          services.logError('expire token', error),
        ),
    });
  }

  /** Resumes the stored session without the network. Idempotent, and retries after a failure. */
  start(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const {status} = this.state.getState();
      if (status !== 'starting' && status !== 'failed') {
        return;
      }
      try {
        const credentials = await loadCredentials(this.services.keyValueStore);
        if (credentials) {
          await this.startSession(credentials);
        } else {
          // The app may have died during a sign-out.
          await this.services.notifications.cancelAll();
          this.state.setState(SIGNED_OUT);
        }
      } catch (error) {
        this.services.logError('start runtime', error);
        this.state.setState({status: 'failed'});
      }
    });
  }

  /** Releases the database and the radio, and stays signed in. */
  stop(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const {session} = this.state.getState();
      this.state.setState({...SIGNED_OUT, status: 'starting'});
      await session?.stop();
    });
  }

  /** The entry point of every background wake-up. Never rejects. */
  async runBackgroundSync(): Promise<void> {
    await this.start();
    await this.state.getState().session?.syncAll();
  }

  requestSignInCode(email: string): Promise<void> {
    return requestCode(this.client, email);
  }

  async signIn(email: string, code: string): Promise<void> {
    const {keyValueStore, locale} = this.services;
    const {token, profile} = await verifyCode(this.client, {
      email,
      code,
      timezone: getPhoneTimezone(locale),
    });
    const credentials = {ownerId: profile.id, email: profile.email, token};
    await this.transitionMutex.runExclusive(async () => {
      const {status, session} = this.state.getState();
      if (status === 'expired' && session?.store.ownerId === profile.id) {
        await saveCredentials(keyValueStore, credentials);
        this.activateSession(session, credentials);
      } else {
        await this.endSession();
        await saveCredentials(keyValueStore, credentials);
        await this.startSession(credentials);
      }
    });
  }

  /** Keeps the account's database, so that changes that are not yet uploaded survive until the next sign-in. */
  signOut(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const token = this.credentials?.token;
      await this.endSession();
      if (token) {
        // Signing out works offline; the server then expires the unused token.
        revokeToken(this.client, token).catch(noop);
      }
    });
  }

  deleteAccount(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const {session} = this.state.getState();
      if (session) {
        await deleteServerAccount(this.client).catch((error: unknown) => {
          if (getHttpStatus(error) === undefined) {
            this.credentialsPendingDeletion = this.credentials;
          }
          throw error;
        });
        await this.eraseLocalAccount(session);
      }
    });
  }

  private async startSession(credentials: Credentials): Promise<void> {
    const {sqlDriver, clock} = this.services;
    const store = await AccountStore.open(
      sqlDriver,
      credentials.ownerId,
      clock,
    );
    const session = new AccountSession(this.services, store, this.client);
    await session.start();
    this.activateSession(session, credentials);
  }

  private activateSession(
    session: AccountSession,
    credentials: Credentials,
  ): void {
    this.credentials = credentials;
    if (credentials.token !== null) {
      session.serverSync.start();
    }
    this.state.setState({
      status: credentials.token === null ? 'expired' : 'signedIn',
      session,
      email: credentials.email,
    });
  }

  private async endSession(): Promise<void> {
    const {session} = this.state.getState();
    if (!session) {
      return;
    }
    await deleteCredentials(this.services.keyValueStore);
    this.credentials = null;
    this.state.setState(SIGNED_OUT);
    await session.end();
  }

  private async eraseLocalAccount({store}: AccountSession): Promise<void> {
    await this.endSession();
    await this.services.sqlDriver.deleteDatabase(
      getDatabaseName(store.ownerId),
    );
  }

  private expireToken(): Promise<void> {
    const rejectedCredentials = this.credentials;
    return this.transitionMutex.runExclusive(async () => {
      const {session} = this.state.getState();
      if (
        !session ||
        !rejectedCredentials ||
        this.credentials !== rejectedCredentials
      ) {
        return;
      }
      if (rejectedCredentials === this.credentialsPendingDeletion) {
        return this.eraseLocalAccount(session);
      }
      this.credentials = {...rejectedCredentials, token: null};
      this.state.setState({status: 'expired'});
      await session.serverSync.stop();
      await saveCredentials(this.services.keyValueStore, this.credentials);
    });
  }
}
