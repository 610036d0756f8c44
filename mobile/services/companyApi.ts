import type { Company, CompanyRequest } from '@fanstead/domain/schemas/company';
import type { Invitation, InvitationRequest, Member } from '@fanstead/domain/schemas/member';
import type { ApiClient } from './apiClient';

export function updateCompany(api: ApiClient, request: CompanyRequest): Promise<Company> {
  return api.patch('/company', request);
}

export function fetchMembers(api: ApiClient): Promise<Member[]> {
  return api.get('/members');
}

export function changeRole(api: ApiClient, { userId, role }: Pick<Member, 'userId' | 'role'>): Promise<Member> {
  return api.patch(`/members/${userId}`, { role });
}

export function removeMember(api: ApiClient, userId: string): Promise<void> {
  return api.delete(`/members/${userId}`);
}

export function changeAlarmMail(api: ApiClient, alarmMailEnabled: boolean): Promise<Member> {
  return api.patch('/membership', { alarmMailEnabled });
}

export function fetchInvitations(api: ApiClient): Promise<Invitation[]> {
  return api.get('/invitations');
}

export function inviteUser(api: ApiClient, request: InvitationRequest): Promise<Invitation> {
  return api.post('/invitations', request);
}

export function resendInvitation(api: ApiClient, invitationId: string): Promise<Invitation> {
  return api.post(`/invitations/${invitationId}/resend`);
}

export function cancelInvitation(api: ApiClient, invitationId: string): Promise<void> {
  return api.delete(`/invitations/${invitationId}`);
}
