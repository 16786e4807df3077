import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { z } from 'zod/v3';
import { createStore } from 'zustand';

import { useApiConnection } from '@/api/connection';
import { getErrorMessage, type ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { createId } from '@/lib/id';
import type { Services } from '@/services';
import {
  eraseUserStorage,
  getIsOnline,
  openUserStore,
  type UserStore,
  type WriteDefinition,
} from '@/sync';

import { cacheCurrentUser, currentUserQuery, logOut } from './api';

export const SESSION_KEY = 'firnline.session';

type Session = Schemas['Session'];

interface SignOutCause {
  /** Set when the server ended the session, not the user. */
  expiredEmail?: string;
  isAccountDeleted?: boolean;
}

export type SessionState =
  | { status: 'loading' }
  | ({ status: 'signedOut' } & SignOutCause)
  /** The user's data could not be read. Nothing is sent or stored until it can be. */
  | { status: 'unreadable'; session: Session; error: unknown }
  | { status: 'signedIn'; session: Session; store: UserStore };

export interface SessionDependencies {
  services: Services;
  definitions: readonly WriteDefinition[];
  onProblem: (message: string) => void;
}

const storedSessionSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.string() }).passthrough(),
});

/** Holds the signed-in user's token, and opens and closes that user's local data with it. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ status: 'loading' }));
  private lastTeardown: Promise<unknown> = Promise.resolve();

  constructor(private readonly dependencies: SessionDependencies) {}

  /** Resumes the stored session, if there is a readable one. It makes no request. */
  async restoreSession(): Promise<void> {
    const session = await this.readStoredSession();
    if (session) await this.resumeSession(session);
    else this.setSignedOut();
  }

  async startSession(session: Session): Promise<void> {
    await this.lastTeardown;
    await this.dependencies.services.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    const store = await this.activateSession(session, { isSignIn: true });
    cacheCurrentUser(store.queryClient, session.user);
  }

  /** Revokes the token when the server is reachable, and erases the user's data from the phone. */
  async signOut(): Promise<void> {
    const state = this.state.getState();
    if (state.status !== 'signedIn') return;
    logOut().catch(() => undefined);
    await this.eraseUser(state.session.user.id);
  }

  /** Signs out locally and erases `userId`'s data, also when the server ended the session first. */
  eraseUser(userId: string, cause?: SignOutCause): Promise<void> {
    const { files, notifications } = this.dependencies.services;
    const erasure = this.endSession(cause).then(async () => {
      await Promise.all([
        eraseUserStorage(AsyncStorage, userId),
        files.deleteUserFiles(userId),
        notifications.replaceScheduled([]),
        Image.clearDiskCache(),
      ]);
    });
    this.lastTeardown = erasure.catch(() => undefined);
    return erasure;
  }

  /** Drops the cached server data and reopens the store. Unsent changes stay. */
  async resetCache(): Promise<void> {
    const state = this.state.getState();
    if (!('session' in state)) return;
    this.state.setState({ status: 'loading' }, true);
    try {
      if (state.status === 'signedIn') await state.store.close();
      await eraseUserStorage(AsyncStorage, state.session.user.id, 'cache');
    } finally {
      await this.resumeSession(state.session);
    }
  }

  /** Reads the user's data again if it was unreadable. */
  async retryUnreadableSession(): Promise<void> {
    const state = this.state.getState();
    if (state.status !== 'unreadable') return;
    this.state.setState({ status: 'loading' }, true);
    await this.resumeSession(state.session);
  }

  async close(): Promise<void> {
    const state = this.state.getState();
    if (state.status === 'signedIn') await state.store.close();
  }

  private async readStoredSession(): Promise<Session | null> {
    try {
      const json = await this.dependencies.services.secureStorage.getItem(SESSION_KEY);
      return storedSessionSchema.parse(JSON.parse(json ?? '')) as Session;
    } catch {
      return null;
    }
  }

  private async resumeSession(session: Session): Promise<void> {
    try {
      await this.activateSession(session);
    } catch (error) {
      this.state.setState({ status: 'unreadable', session, error }, true);
    }
  }

  private async activateSession(session: Session, { isSignIn = false } = {}): Promise<UserStore> {
    const { services, definitions, onProblem } = this.dependencies;
    const connection = {
      baseUrl: services.apiUrl,
      token: session.token,
      onUnauthorized: (error: ApiError): void => {
        this.expireSession(session, error);
      },
    };
    const store = await openUserStore({
      userId: session.user.id,
      connection,
      storage: AsyncStorage,
      definitions,
      files: services.files,
      isOnline: getIsOnline,
      createId,
      onProblem,
    });
    if (isSignIn) store.revalidator.bundleFirstLoads();
    useApiConnection.setState(connection);
    this.state.setState({ status: 'signedIn', session, store }, true);
    return store;
  }

  /** Keeps the user's queue and cache for their next sign-in, unless the account is deleted. */
  private expireSession(session: Session, error: ApiError): void {
    const state = this.state.getState();
    if (state.status !== 'signedIn' || state.session !== session) return;
    if (error.code === 'account_deleted') {
      this.eraseUser(session.user.id, { isAccountDeleted: true }).catch((erasureError: unknown) => {
        this.dependencies.onProblem(getErrorMessage(erasureError));
      });
      return;
    }
    const cachedUser = state.store.queryClient.getQueryData(currentUserQuery.queryKey);
    const expiredEmail = (cachedUser ?? session.user).email;
    this.lastTeardown = this.endSession({ expiredEmail }).catch(() => undefined);
  }

  private async endSession(cause?: SignOutCause): Promise<void> {
    const state = this.state.getState();
    this.setSignedOut(cause);
    await Promise.all([
      this.lastTeardown,
      state.status === 'signedIn' && state.store.close(),
      this.dependencies.services.secureStorage.removeItem(SESSION_KEY),
    ]);
  }

  private setSignedOut(cause?: SignOutCause): void {
    const baseUrl = this.dependencies.services.apiUrl;
    useApiConnection.setState({ baseUrl, token: null, onUnauthorized: () => undefined });
    this.state.setState({ status: 'signedOut', ...cause }, true);
  }
}
