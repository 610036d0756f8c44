import { isAlarmRecipient } from '@fanstead/domain/accounts/memberRules';
import { DomainError, requireRecord } from '@fanstead/domain/errors';
import type { Permission } from '@fanstead/domain/permissions';
import type { Role } from '@fanstead/domain/schemas/common';
import type { Member } from '@fanstead/domain/schemas/member';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { assertPermission } from '../auth/caller';
import type { Caller } from '../auth/caller';
import { lockCompany } from '../companies/repository';
import { deleteMembership, findMembers, updateMembership } from './membershipRepository';

interface MemberTarget {
  companyId: string;
  userId: string;
  caller: Caller;
}

/** Locks the company and returns the member. The caller's role is checked again: it may have changed before the lock. */
async function lockMember(
  transaction: Database,
  { companyId, userId, caller }: MemberTarget,
  permission: Permission,
): Promise<Member> {
  await lockCompany(transaction, companyId);
  const members = new Map((await findMembers(transaction, companyId)).map((member) => [member.userId, member]));
  assertPermission({ ...caller, role: members.get(caller.id)?.role ?? null }, permission);
  return requireRecord(members.get(userId), 'member', userId);
}

/**
 * Throws if no admin remains. If no alarm recipient remains, the admins become the recipients,
 * because a member's mail setting must not prevent that member's removal.
 */
async function ensureAdminAndAlarmRecipient(transaction: Database, companyId: string): Promise<void> {
  const members = await findMembers(transaction, companyId);
  const admins = members.filter(({ role }) => role === 'admin');
  if (admins.length === 0) throw new DomainError('lastAdmin', 'the last admin cannot be removed or demoted');
  if (members.some(isAlarmRecipient)) return;
  for (const { userId } of admins) await updateMembership(transaction, companyId, userId, { alarmMailEnabled: true });
}

function publishMemberChange({ realtime }: ServerContext, { companyId, userId }: MemberTarget): void {
  realtime.publishMembershipsChanged(userId);
  realtime.publishRecordsChanged(companyId, ['members', 'memberships']);
}

export async function changeRole(context: ServerContext, target: MemberTarget, role: Role): Promise<Member> {
  const changedMember = await context.database.transaction().execute(async (transaction) => {
    const member = await lockMember(transaction, target, 'manage');
    await updateMembership(transaction, target.companyId, target.userId, { role });
    await ensureAdminAndAlarmRecipient(transaction, target.companyId);
    return { ...member, role };
  });
  publishMemberChange(context, target);
  return changedMember;
}

export async function removeMember(context: ServerContext, target: MemberTarget): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    await lockMember(transaction, target, 'manage');
    await deleteMembership(transaction, target.companyId, target.userId);
    await ensureAdminAndAlarmRecipient(transaction, target.companyId);
  });
  publishMemberChange(context, target);
  context.realtime.disconnectMember(target.companyId, target.userId);
}

export async function changeAlarmMail(
  context: ServerContext,
  target: MemberTarget,
  alarmMailEnabled: boolean,
): Promise<Member> {
  const changedMember = await context.database.transaction().execute(async (transaction) => {
    const member = await lockMember(transaction, target, 'control');
    await updateMembership(transaction, target.companyId, target.userId, { alarmMailEnabled });
    if (!(await findMembers(transaction, target.companyId)).some(isAlarmRecipient)) {
      throw new DomainError('lastAlarmRecipient', 'the last alarm recipient cannot set alarmMailEnabled to false');
    }
    return { ...member, alarmMailEnabled };
  });
  publishMemberChange(context, target);
  return changedMember;
}
