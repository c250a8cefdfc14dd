import {
  type ApiClient,
  createAnonymousClient,
  createAuthorizedClient,
  requireData,
} from '@/api/client';
import type { Account, Course, CourseMembership, SessionTokens } from '@/api/schema';
import { type SessionEndReason, TokenManager } from '@/api/TokenManager';

import type { Services, Unsubscribe } from '../types';
import {
  createMemoryScope,
  type DataScope,
  openPersistedScope,
  removeAccountData,
  removeCourseData,
  removeQueryCaches,
} from './dataScope';
import {
  getCourse,
  getStage,
  loadProfile,
  type Profile,
  removeProfile,
  saveProfile,
  type SessionStage,
} from './profile';
import { ServerClock } from './ServerClock';

/** Why the user was taken out of a course without asking for it. */
export type Interruption = SessionEndReason | 'courseUnavailable';

export interface Session extends Partial<Profile> {
  stage: SessionStage;
  course?: Course;
  interruption?: Interruption;
  scope: DataScope;
}

/** Owns sign-in, the open course, and the removal of their data from the phone. */
export class SessionStore {
  readonly clock = new ServerClock();
  private readonly anonymousClient: ApiClient;
  private readonly listeners = new Set<() => void>();
  private session?: Session;
  private tokenManager?: TokenManager;

  constructor(private readonly services: Services) {
    this.anonymousClient = createAnonymousClient(services);
  }

  /** Returns undefined until `restore` has finished. */
  getSession = (): Session | undefined => this.session;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getSessionToken(): string | undefined {
    return this.tokenManager?.getSessionToken();
  }

  /** Resumes the stored session without a request. Unreadable storage asks for a new sign-in. */
  async restore(): Promise<void> {
    const [tokens, storedProfile] = await Promise.all([
      this.services.tokenStorage.load(),
      loadProfile(),
    ]).catch(() => []);
    if (!tokens || !storedProfile) return this.publishSignedOut();

    const { clockOffsetMs, ...profile } = storedProfile;
    this.clock.setOffsetMs(clockOffsetMs);
    this.tokenManager = this.createTokenManager(tokens);
    await this.openProfile(profile);
  }

  async signInWithGoogle(idToken: string): Promise<void> {
    const result = await this.anonymousClient.POST('/auth/google', { body: { idToken } });
    await this.startSession(requireData(result));
  }

  async signInWithCode(code: string, deviceId: string): Promise<void> {
    const result = await this.anonymousClient.POST('/auth/code', { body: { code, deviceId } });
    await this.startSession(requireData(result));
  }

  /** `receivedAtMs` is the device's time when `membership` was fetched. */
  async openCourse(membership: CourseMembership, receivedAtMs: number): Promise<void> {
    const account = this.session?.account;
    if (!account) return;
    this.clock.synchronize(membership.course.serverTime, receivedAtMs);
    await this.openProfile({ account, membership });
  }

  /** Returns to the course picker and keeps the course's data. */
  async closeCourse(): Promise<void> {
    const account = this.session?.account;
    if (account) await this.openProfile({ account });
  }

  /** Returns to the course picker and deletes the course's data from the phone. */
  async discardCourse(interruption?: Interruption): Promise<void> {
    const { account, membership } = this.session ?? {};
    if (!account) return;
    if (!membership) return this.endSession('revoked');
    await this.openProfile({ account }, interruption);
    await Promise.all([removeCourseData({ account, membership }), this.clearDeviceState()]);
  }

  /** Takes the server's current description of the open course and of the caller's role in it. */
  async updateProfile(profile: Profile, receivedAtMs: number): Promise<void> {
    const { session } = this;
    const course = getCourse(profile);
    if (!session || !course || course.id !== session.course?.id) return;

    this.clock.synchronize(course.serverTime, receivedAtMs);
    if (serializeProfile(profile) !== serializeProfile(session)) {
      const stage = getStage(profile);
      this.publish({ ...session, ...profile, course, stage });
      if (stage !== session.stage) void session.scope.queryClient.resetQueries();
    }
    await saveProfile({ ...profile, clockOffsetMs: this.clock.getOffsetMs() });
  }

  /** Signs out at once, also offline; a session that the server never hears of again expires. */
  async signOut(): Promise<void> {
    this.session?.scope.client.POST('/auth/sign-out').catch(() => undefined);
    await this.endSession();
  }

  private async startSession(newSession: { tokens: SessionTokens; account: Account }) {
    const { tokens, account } = newSession;
    await this.services.tokenStorage.save(tokens);
    this.tokenManager = this.createTokenManager(tokens);
    if (account.course) this.clock.synchronize(account.course.serverTime, Date.now());
    await this.openProfile({ account });
  }

  private async endSession(reason?: SessionEndReason): Promise<void> {
    const account = this.session?.account;
    if (!account) return;
    this.tokenManager = undefined;
    this.publishSignedOut(reason);
    await Promise.all([
      this.services.tokenStorage.clear(),
      this.clearDeviceState(),
      removeProfile(),
      reason === 'expired' ? removeQueryCaches(account.id) : removeAccountData(account.id),
    ]);
  }

  private async clearDeviceState(): Promise<void> {
    await this.services.pushGateway.unregister();
    this.services.sharing.clearSharedFiles();
  }

  private createTokenManager(initialTokens: SessionTokens): TokenManager {
    // A response can arrive after its session was replaced; it must not affect the new one.
    const isCurrent = (): boolean => this.tokenManager === tokenManager;
    const tokenManager: TokenManager = new TokenManager(initialTokens, {
      requestTokens: async (refreshToken) =>
        requireData(await this.anonymousClient.POST('/auth/refresh', { body: { refreshToken } })),
      onRefresh: async (tokens) => {
        if (isCurrent()) await this.services.tokenStorage.save(tokens);
      },
      onSessionEnd: (reason) => {
        if (isCurrent()) void this.endSession(reason);
      },
    });
    return tokenManager;
  }

  private async openProfile(profile: Profile, interruption?: Interruption): Promise<void> {
    const { tokenManager } = this;
    if (!tokenManager) return;

    let isDiscarded = false;
    const client: ApiClient = createAuthorizedClient(this.services, {
      tokenManager,
      courseId: profile.membership?.course.id,
      onCourseNotFound: () => {
        const isCourseOpen = this.session?.course && this.session.scope.client === client;
        if (isDiscarded || !isCourseOpen) return;
        isDiscarded = true;
        void this.discardCourse('courseUnavailable');
      },
    });
    const scope = await openPersistedScope(client, profile);
    if (this.tokenManager !== tokenManager) return scope.dispose();

    const course = getCourse(profile);
    this.publish({ ...profile, stage: getStage(profile), course, interruption, scope });
    await saveProfile({ ...profile, clockOffsetMs: this.clock.getOffsetMs() });
  }

  private publishSignedOut(interruption?: Interruption): void {
    const scope = createMemoryScope(this.anonymousClient);
    this.publish({ stage: 'signedOut', interruption, scope });
  }

  private publish(session: Session): void {
    if (this.session?.scope !== session.scope) this.session?.scope.dispose();
    this.session = session;
    this.listeners.forEach((listener) => listener());
  }
}

/** Leaves out `serverTime`, which differs in every response. */
function serializeProfile({ account, membership }: Partial<Profile>): string {
  return JSON.stringify({ account, membership }, (key, value: unknown) =>
    key === 'serverTime' ? undefined : value,
  );
}
