import type { ProfileChanges } from '@fanstead/domain/schemas/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updateProfile } from '@/services/accountApi';
import { useApi } from './useApi';
import { useIsMounted } from './useIsMounted';
import { useSession } from './useSession';

export function useUpdateProfile({ showsErrorInline = false } = {}): UseMutationResult<void, Error, ProfileChanges> {
  const api = useApi();
  const { updateUser } = useSession();
  const isMounted = useIsMounted();
  return useMutation({
    mutationFn: async (changes) => updateUser(await updateProfile(api, changes)),
    meta: { showsErrorInline: () => showsErrorInline && isMounted() },
  });
}
