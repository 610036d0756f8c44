import type { AlarmDelay } from '@fanstead/domain/alarms/evaluateAlarms';
import type { Alarm, AlarmParams } from '@fanstead/domain/schemas/alarm';
import type { Generated, GeneratedAlways, JSONColumnType, Selectable } from 'kysely';

export interface AlarmTables {
  alarms: Omit<Alarm, 'id' | 'params' | 'message'> & {
    id: Generated<string>;
    params: JSONColumnType<AlarmParams>;
    mailedAt: string | null;
  };
  alarmDelays: AlarmDelay;
  webhookDeliveries: {
    id: GeneratedAlways<number>;
    body: string;
    createdAt: string;
    attemptCount: Generated<number>;
    nextAttemptAt: string;
  };
}

export type AlarmRow = Selectable<AlarmTables['alarms']>;
