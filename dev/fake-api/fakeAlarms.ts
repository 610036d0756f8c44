import { randomUUID } from 'node:crypto';
import { getAlarmStatus } from '@fanstead/domain/alarms/alarmStatus';
import { evaluateAlarms } from '@fanstead/domain/alarms/evaluateAlarms';
import type { Alarm, AlarmQuery } from '@fanstead/domain/schemas/alarm';
import { formatTimestamp } from '@fanstead/domain/time';
import { formatAlarmMessage } from '@fanstead/server/features/alarms/alarmText';
import { listByBarn, type FakeCompany } from './fakeCompany';
import { listActivePrograms } from './fakePrograms';

/** Returns the reverse of the API's order: the resolved alarms and then the others, each oldest first. */
export function listAlarms(company: FakeCompany, { barnId, kind, status }: Partial<AlarmQuery>): Alarm[] {
  return listByBarn(company.alarms, barnId)
    .filter((alarm) => (!kind || alarm.kind === kind) && (!status || getAlarmStatus(alarm) === status))
    .sort(
      (first, second) => Number(getAlarmStatus(second) === 'resolved') - Number(getAlarmStatus(first) === 'resolved'),
    );
}

export function countActiveAlarms(company: FakeCompany, barnId?: AlarmQuery['barnId']): number {
  return listAlarms(company, { barnId, status: 'active' }).length;
}

export function updateAlarms(company: FakeCompany): void {
  const nowMs = company.clock.getTimeMs();
  const input = {
    barns: company.barns.list(),
    devices: company.devices.list(),
    activePrograms: listActivePrograms(company),
    activeAlarms: listAlarms(company, { status: 'active' }),
    delays: company.alarmDelays,
  };
  const { newAlarms, clearedAlarmIds, startedDelays, endedDelays } = evaluateAlarms(input, {
    nowMs,
    isGracePeriod: false,
  });
  company.alarmDelays = [...company.alarmDelays.filter((delay) => !endedDelays.includes(delay)), ...startedDelays];

  const raisedAlarms = newAlarms.map((alarm): Alarm => {
    const message = formatAlarmMessage(alarm, { language: 'en', tempUnit: 'C' });
    return { ...alarm, id: randomUUID(), message, clearedAt: null, ackBy: null, ackByName: null, ackAt: null };
  });
  const clearedAlarms = clearedAlarmIds.map((id) => ({ ...company.alarms.get(id), clearedAt: formatTimestamp(nowMs) }));
  for (const alarm of [...raisedAlarms, ...clearedAlarms]) company.publishEvent('alarm', company.alarms.save(alarm));
}
