import type { Membership, UserProfile } from '@fanstead/domain/schemas/auth';
import type { SessionService } from '@/services/sessionService';
import { useAppSelector } from '@/store/hooks';
import { selectActiveMembership } from '@/store/sessionSlice';
import { useSessionScope } from './useSessionScope';

export function useSession(): SessionService {
  return useSessionScope().session;
}

export function useIsSignedIn(): boolean {
  return useAppSelector((state) => state.session.user !== null);
}

export function useSignedInEmail(): string | null {
  return useAppSelector((state) => state.session.user?.email ?? null);
}

export function useUser(): UserProfile {
  const user = useAppSelector((state) => state.session.user);
  if (user === null) throw new Error('useUser requires a signed-in user');
  return user;
}

export function useMemberships(): Membership[] {
  return useAppSelector((state) => state.session.memberships);
}

export function useActiveMembership(): Membership {
  const membership = useAppSelector(selectActiveMembership);
  if (membership === null) throw new Error('useActiveMembership requires an active company');
  return membership;
}
