import { hasPermission } from '../permissions';
import type { Member } from '../schemas/member';

export function isAlarmRecipient({ role, alarmMailEnabled }: Pick<Member, 'role' | 'alarmMailEnabled'>): boolean {
  return alarmMailEnabled && hasPermission(role, 'control');
}
