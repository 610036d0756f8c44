import type { LoginRequest, Membership, Session, UserProfile } from '@fanstead/domain/schemas/auth';
import { sessionChanged, sessionEnded, type SessionState } from '@/store/sessionSlice';
import { createApiClient, type ApiClientDependencies } from './apiClient';
import { readJson, writeJson } from './jsonStorage';
import type { PlatformServices } from './platform/platformServices';
import { eraseInaccessibleCaches } from './query/queryPersistence';
import type { SettingsService } from './settingsService';

const STORAGE_KEY = 'session';

export interface SessionService {
  /** Needs no network, so that a cold start offline shows the cached data. */
  restoreSession: () => Promise<void>;
  signIn: (credentials: LoginRequest) => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  /** Erases the tokens and every cache. */
  signOut: () => Promise<void>;
  selectCompany: (companyId: string) => Promise<void>;
  /** Stores a profile that the server returned, and applies its language. */
  updateUser: (user: UserProfile) => Promise<void>;
  refreshMemberships: () => Promise<void>;
  /** Signs out first, because tokens must not be sent to another server. */
  changeServerUrl: (serverUrl: string) => Promise<void>;
}

interface Dependencies extends ApiClientDependencies {
  platform: PlatformServices;
  settings: SettingsService;
  /** Called when the user is no longer a member of the active company. */
  onMembershipEnded: () => void;
}

export function createSessionService(dependencies: Dependencies): SessionService {
  const { platform, store, settings, tokens, sendRequest } = dependencies;
  let membershipRequestCount = 0;
  let appliedRequestNumber = 0;

  function saveSession(changes: Partial<SessionState>): Promise<void> {
    store.dispatch(sessionChanged(changes));
    return writeJson(platform.storage, STORAGE_KEY, store.getState().session);
  }

  /** Returns `user` with the language that was chosen before the sign-in, if any, and saves it to the profile. */
  async function adoptUnsavedLanguage(user: UserProfile): Promise<UserProfile> {
    const { language, isLanguageUnsaved } = store.getState().settings;
    if (!isLanguageUnsaved || language === null || language === user.language) return user;
    // The profile's language only selects the language of mail, which is no reason to fail a sign-in.
    await createApiClient(dependencies)
      .patch('/profile', { language })
      .catch(() => undefined);
    return { ...user, language };
  }

  async function startSession({ memberships, ...session }: Session): Promise<void> {
    await tokens.saveTokens(session);
    const user = await adoptUnsavedLanguage(session.user);
    const onlyMembership = memberships.length === 1 ? memberships[0] : undefined;
    await saveSession({ user, memberships, activeCompanyId: onlyMembership?.companyId ?? null });
    await settings.changeLanguage(user.language);
  }

  async function signOut(): Promise<void> {
    store.dispatch(sessionEnded());
    await Promise.all([
      tokens.revokeTokens(),
      platform.storage.removeItem(STORAGE_KEY),
      eraseInaccessibleCaches(platform.storage, store),
      platform.clearImageCache(),
    ]);
  }

  return {
    signOut,
    async restoreSession() {
      // The iOS keychain outlasts an uninstall, so tokens without a stored session are ignored.
      const session = await readJson<SessionState>(platform.storage, STORAGE_KEY);
      if (session !== null && (await tokens.restoreTokens())) store.dispatch(sessionChanged(session));
    },
    async signIn(credentials) {
      await startSession(await sendRequest({ method: 'POST', url: '/auth/login', data: credentials }));
    },
    async startSession(session) {
      const { user } = store.getState().session;
      if (user !== null && user.id !== session.user.id) await signOut();
      await startSession(session);
    },
    selectCompany: (activeCompanyId) => saveSession({ activeCompanyId }),
    async updateUser(user) {
      await saveSession({ user });
      await settings.changeLanguage(user.language);
    },
    async refreshMemberships() {
      const requestNumber = ++membershipRequestCount;
      const memberships = await createApiClient(dependencies).get<Membership[]>('/memberships');
      // An older response could bring back a role that a newer one removed.
      if (requestNumber < appliedRequestNumber) return;
      appliedRequestNumber = requestNumber;
      const { activeCompanyId } = store.getState().session;
      const isStillMember = memberships.some(({ companyId }) => companyId === activeCompanyId);
      if (activeCompanyId !== null && !isStillMember) dependencies.onMembershipEnded();
      await saveSession({ memberships });
      await eraseInaccessibleCaches(platform.storage, store);
    },
    async changeServerUrl(serverUrl) {
      if (serverUrl === settings.getServerUrl()) return;
      await signOut();
      await settings.saveServerUrl(serverUrl);
    },
  };
}
