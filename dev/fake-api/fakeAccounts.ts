import { randomUUID } from 'node:crypto';
import { DomainError } from '@fanstead/domain/errors';
import { hasPermission, type Permission } from '@fanstead/domain/permissions';
import type { LoginRequest, Membership, Session, UserProfile } from '@fanstead/domain/schemas/auth';
import type { Member } from '@fanstead/domain/schemas/member';
import { DEMO_LOGINS, DEMO_PASSWORD, DISPLAY_NAME_BY_LOGIN, formatDemoEmail } from '../demo/demoLogins';
import { countActiveAlarms } from './fakeAlarms';
import type { FakeCompany } from './fakeCompany';

export interface FakeAccounts {
  companies: FakeCompany[];
  /** One token serves as both the access and the refresh token of a session, and never expires. */
  usersByToken: Map<string, UserProfile>;
}

const USERS = DEMO_LOGINS.map((login): UserProfile => ({
  id: randomUUID(),
  email: formatDemoEmail(login),
  displayName: DISPLAY_NAME_BY_LOGIN[login],
  language: 'en',
  tempUnit: 'C',
}));

export function listMembers(company: FakeCompany): Member[] {
  return USERS.flatMap(({ id: userId, email, displayName }) => {
    const role = company.members.find(({ login }) => formatDemoEmail(login) === email)?.role;
    return role ? { userId, companyId: company.id, email, displayName, role, alarmMailEnabled: true } : [];
  });
}

function findMember(company: FakeCompany, user: UserProfile): Member | undefined {
  return listMembers(company).find(({ userId }) => userId === user.id);
}

export function listMemberships({ companies }: FakeAccounts, user: UserProfile): Membership[] {
  return companies.flatMap((company) => {
    const member = findMember(company, user);
    if (member === undefined) return [];
    const { companyId, role, alarmMailEnabled } = member;
    const { name: companyName, timezone } = company;
    return { companyId, companyName, timezone, role, alarmMailEnabled, activeAlarmCount: countActiveAlarms(company) };
  });
}

export function requireUser({ usersByToken }: FakeAccounts, token: string): UserProfile {
  const user = usersByToken.get(token);
  if (user === undefined) throw new DomainError('unauthenticated', 'the token is unknown');
  return user;
}

export function requireCompany(
  { companies }: FakeAccounts,
  user: UserProfile,
  companyId: string,
  permission: Permission,
): FakeCompany {
  const company = companies.find(({ id }) => id === companyId);
  const role = company && findMember(company, user)?.role;
  if (!role) throw new DomainError('notMember', `the user is not a member of company ${companyId}`);
  if (!hasPermission(role, permission)) throw new DomainError('forbidden', `role ${role} lacks ${permission}`);
  return company;
}

export function getSession(accounts: FakeAccounts, token: string): Session {
  const user = requireUser(accounts, token);
  return { accessToken: token, refreshToken: token, user, memberships: listMemberships(accounts, user) };
}

export function signIn(accounts: FakeAccounts, { email, password }: LoginRequest): Session {
  const user = USERS.find((candidate) => candidate.email === email);
  if (!user || password !== DEMO_PASSWORD) throw new DomainError('invalidCredentials', 'wrong email or password');
  const token = randomUUID();
  accounts.usersByToken.set(token, user);
  return getSession(accounts, token);
}
