import type { Alarm, AlarmStatus } from '../schemas/alarm';

export function getAlarmStatus({ clearedAt, ackAt }: Pick<Alarm, 'clearedAt' | 'ackAt'>): AlarmStatus {
  if (clearedAt === null) return 'active';
  return ackAt === null ? 'clearedUnacknowledged' : 'resolved';
}
