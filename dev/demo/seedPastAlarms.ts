import type { AlarmKind } from '@fanstead/domain/schemas/alarm';
import { formatTimestamp, HOUR_MS, MINUTE_MS } from '@fanstead/domain/time';
import type { Database } from '@fanstead/server/database/connection';
import { formatDemoEmail, type DemoLogin } from './demoLogins';

const ACKNOWLEDGEMENT_DELAY_MS = 4 * MINUTE_MS;

interface PastAlarm {
  hardwareId: string;
  kind: AlarmKind;
  fault?: string;
  ageHours: number;
  durationMin: number;
  ackLogin: DemoLogin;
}

const PAST_ALARMS: PastAlarm[] = [
  { hardwareId: 'mp-valve-pen', kind: 'offline', ageHours: 19.3, durationMin: 42, ackLogin: 'operator' },
  {
    hardwareId: 'fs-valve-east',
    kind: 'fault',
    fault: 'valveCloseTimeout',
    ageHours: 77.6,
    durationMin: 18,
    ackLogin: 'admin',
  },
  {
    hardwareId: 'fs-fan-alley-4',
    kind: 'fault',
    fault: 'stalled',
    ageHours: 210.1,
    durationMin: 95,
    ackLogin: 'operator',
  },
];

/** Inserts resolved alarms directly, because the server raises an alarm only at the present time. */
export async function seedPastAlarms(database: Database, nowMs: number): Promise<void> {
  for (const { hardwareId, kind, fault, ageHours, durationMin, ackLogin } of PAST_ALARMS) {
    const { subjectName, barnName, ...subjectIds } = await database
      .selectFrom('devices')
      .innerJoin('barns', 'barns.id', 'devices.barnId')
      .select([
        'devices.companyId',
        'barnId',
        'devices.id as deviceId',
        'devices.name as subjectName',
        'barns.name as barnName',
      ])
      .where('hardwareId', '=', hardwareId)
      .executeTakeFirstOrThrow();
    const acknowledger = await database
      .selectFrom('users')
      .select(['id as ackBy', 'displayName as ackByName'])
      .where('email', '=', formatDemoEmail(ackLogin))
      .executeTakeFirstOrThrow();
    const raisedAtMs = nowMs - ageHours * HOUR_MS;
    await database
      .insertInto('alarms')
      .values({
        ...subjectIds,
        ...acknowledger,
        kind,
        params: JSON.stringify({ subjectName, barnName, fault }),
        raisedAt: formatTimestamp(raisedAtMs),
        ackAt: formatTimestamp(raisedAtMs + ACKNOWLEDGEMENT_DELAY_MS),
        clearedAt: formatTimestamp(raisedAtMs + durationMin * MINUTE_MS),
      })
      .execute();
  }
}
