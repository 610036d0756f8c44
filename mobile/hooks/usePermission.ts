import { hasPermission, type Permission } from '@fanstead/domain/permissions';
import { useIsOnline } from './useConnection';
import { useActiveMembership } from './useSession';

/** Checks the role only. Use it to hide an action, and `useCanControl` or `useCanManage` to enable it. */
export function usePermission(permission: Permission): boolean {
  return hasPermission(useActiveMembership().role, permission);
}

export function useCanControl(): boolean {
  const isOnline = useIsOnline();
  return usePermission('control') && isOnline;
}

export function useCanManage(): boolean {
  const isOnline = useIsOnline();
  return usePermission('manage') && isOnline;
}
