import type { Role } from './schemas/common';

const ROLES_BY_PERMISSION = {
  /** Read barns, devices, groups, programs, alarms and the dashboard. */
  read: ['admin', 'operator', 'viewer'],
  /** Send commands, lock devices, test and toggle programs, acknowledge alarms. */
  control: ['admin', 'operator'],
  /** Edit the company, members, barns, plans, controllers, devices, groups and programs. */
  manage: ['admin'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return permittedRoles.includes(role);
}
