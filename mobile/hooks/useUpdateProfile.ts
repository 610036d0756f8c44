import type { ProfileChanges } from '@fanstead/domain/schemas/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updateProfile } from '@/services/accountApi';
import { useApi } from './useApi';
import { useSession } from './useSession';

export function useUpdateProfile({ showsErrorInline = false } = {}): UseMutationResult<void, Error, ProfileChanges> {
  const api = useApi();
  const { updateUser } = useSession();
  return useMutation({
    mutationFn: async (changes) => updateUser(await updateProfile(api, changes)),
    meta: { showsErrorInline },
  });
}
