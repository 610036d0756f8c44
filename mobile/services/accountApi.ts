import type {
  PasswordChange,
  ProfileChanges,
  ResetConfirmation,
  Session,
  UserProfile,
} from '@fanstead/domain/schemas/auth';
import type { AcceptedInvitation, InvitationAcceptance, InvitationPreview } from '@fanstead/domain/schemas/member';
import type { ApiClient } from './apiClient';

export function updateProfile(api: ApiClient, changes: ProfileChanges): Promise<UserProfile> {
  return api.patch('/profile', changes);
}

export function changePassword(api: ApiClient, request: PasswordChange): Promise<void> {
  return api.post('/profile/password', request);
}

export function requestReset(api: ApiClient, email: string): Promise<void> {
  return api.post('/auth/reset', { email });
}

export function confirmReset(api: ApiClient, request: ResetConfirmation): Promise<Session> {
  return api.post('/auth/reset/confirm', request);
}

export function previewInvitation(api: ApiClient, code: string): Promise<InvitationPreview> {
  return api.post('/auth/invitation/preview', { code });
}

export function acceptInvitation(api: ApiClient, request: InvitationAcceptance): Promise<AcceptedInvitation> {
  return api.post('/auth/invitation/accept', request);
}
