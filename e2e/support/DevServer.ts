import {
  type ApiClient,
  createAnonymousClient,
  createAuthorizedClient,
  requireData,
} from '@/api/client';
import type {
  Account,
  CourseInput,
  CourseMembership,
  NotificationTarget,
  SessionTokens,
} from '@/api/schema';
import { TokenManager } from '@/api/TokenManager';

import { createTestIdToken, fetchTestLogins } from '../../dev/testLogins/testLogins';

/** A Tuesday. Tests start at this instant unless they set the `now` option. */
export const DEFAULT_NOW = '2027-03-16T09:40:00Z';

export type DemoRole = 'admin' | 'teacher' | 'student' | 'parent';

type SignIn = () => Promise<{ tokens: SessionTokens; account: Account }>;

/** A signed-in person. `client` rejects on a failed request, and survives a change of the clock. */
export interface Actor {
  account: Account;
  membership?: CourseMembership;
  client: ApiClient;
  createSession: SignIn;
}

export interface StaffActor extends Actor {
  membership: CourseMembership;
}

export interface RecordedPush {
  token: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** Controls one worker's dev server, and signs people in through its API. */
export class DevServer {
  private readonly connection;
  private readonly anonymousClient;

  constructor(readonly url: string) {
    this.connection = { apiBaseUrl: url, fetch };
    this.anonymousClient = createAnonymousClient(this.connection);
  }

  async reset(options: { demo: boolean; now: string }): Promise<void> {
    await this.sendDevRequest('POST', '/dev/reset', options);
  }

  async setClock(now: string): Promise<void> {
    await this.sendDevRequest('PUT', '/dev/clock', { now });
  }

  async runJobs(): Promise<void> {
    await this.sendDevRequest('POST', '/dev/jobs/run');
  }

  async listPushes(): Promise<RecordedPush[]> {
    return (await this.sendDevRequest('GET', '/dev/pushes')).json();
  }

  async listMails(): Promise<unknown> {
    return (await this.sendDevRequest('GET', '/dev/mails')).json();
  }

  /** Creates a course, by default in USD and UTC, and returns its admin. */
  async createCourse(input: Partial<CourseInput> = {}, email?: string): Promise<StaffActor> {
    const owner = await this.signInWithGoogle(email ?? 'olivia@example.com', 'Olivia Grant');
    const body = { name: 'Riverside Academy', currency: 'USD', timeZone: 'UTC', ...input };
    const membership = requireData(await owner.client.POST('/courses', { body }));
    return { ...(await this.createActor(owner.createSession, membership)), membership };
  }

  /** Signs a Google account in, and opens its first course if it has one. */
  signInWithGoogle(email: string, name: string): Promise<Actor> {
    return this.signInWithIdToken(createTestIdToken(email, name));
  }

  signInWithCode(code: string): Promise<Actor> {
    const body = { code, deviceId: 'playwright-api-client' };
    return this.createActor(async () =>
      requireData(await this.anonymousClient.POST('/auth/code', { body })),
    );
  }

  /** Signs in one of the demo course's test logins. */
  async signInAs(role: DemoRole): Promise<Actor> {
    const { googleAccounts, accessCodes } = await fetchTestLogins(this.url);
    const hasRole = (login: { description: string }): boolean =>
      login.description.toLowerCase().startsWith(role);
    const googleAccount = googleAccounts.find(hasRole);
    if (googleAccount) return this.signInWithIdToken(googleAccount.idToken);
    const accessCode = accessCodes.find(hasRole);
    if (accessCode) return this.signInWithCode(accessCode.code);
    throw new Error(`no test login has role ${role}; the hasDemoData option must be true`);
  }

  private async signInWithIdToken(idToken: string): Promise<Actor> {
    const signIn: SignIn = async () =>
      requireData(await this.anonymousClient.POST('/auth/google', { body: { idToken } }));
    const actor = await this.createActor(signIn);
    const [membership] = requireData(await actor.client.GET('/courses')).items;
    return membership ? this.createActor(signIn, membership) : actor;
  }

  private async createActor(signIn: SignIn, membership?: CourseMembership): Promise<Actor> {
    const { tokens, account } = await signIn();
    const tokenManager = new TokenManager(tokens, {
      requestTokens: async () => (await signIn()).tokens,
      onRefresh: async () => undefined,
      onSessionEnd: () => undefined,
    });
    const client = createAuthorizedClient(this.connection, {
      tokenManager,
      courseId: membership?.course.id,
      onCourseNotFound: () => undefined,
    });
    return { account, membership, client, createSession: signIn };
  }

  private async sendDevRequest(method: string, path: string, body?: object): Promise<Response> {
    const response = await fetch(this.url + path, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }
}
