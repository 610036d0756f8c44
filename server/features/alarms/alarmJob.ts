import { sortByPriority } from '@fanstead/domain/alarms/alarmPriority';
import { evaluateAlarms } from '@fanstead/domain/alarms/evaluateAlarms';
import type { AlarmChanges } from '@fanstead/domain/alarms/evaluateAlarms';
import { formatTimestamp, MINUTE_MS, SECOND_MS } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { PeriodicJob } from '../../time/periodicJob';
import { deriveAlarm } from './alarmText';
import { clearAlarms, findActiveAlarms, insertAlarms, loadAlarmInput, saveAlarmDelays } from './evaluationRepository';
import { mailDueAlarms } from './mailService';
import { enqueueWebhooks } from './webhookJob';

const ALARM_INTERVAL_MS = 10 * SECOND_MS;
const OVERDUE_AFTER_MS = 3 * MINUTE_MS;

async function applyChanges(context: ServerContext, changes: AlarmChanges, nowMs: number): Promise<void> {
  const changedAlarms = await context.database.transaction().execute(async (transaction) => {
    const clearedRows = await clearAlarms(transaction, changes.clearedAlarmIds, formatTimestamp(nowMs));
    const raisedAlarms = (await insertAlarms(transaction, changes.newAlarms)).map(deriveAlarm);
    await saveAlarmDelays(transaction, changes.startedDelays, changes.endedDelays);
    await enqueueWebhooks(context, transaction, sortByPriority(raisedAlarms));
    return [...clearedRows.map(deriveAlarm), ...raisedAlarms];
  });
  for (const alarm of changedAlarms) context.realtime.publishEvent(alarm.companyId, 'alarm', alarm);
}

async function runAlarmCycle(context: ServerContext): Promise<void> {
  const { database, clock, gracePeriod } = context;
  const time = { nowMs: clock.getTimeMs(), isGracePeriod: gracePeriod.isActive() };
  const input = await loadAlarmInput(database, time.nowMs);
  const changes = evaluateAlarms(input, time);
  const hasChanges = Object.values(changes).some((items) => items.length > 0);
  if (hasChanges) await applyChanges(context, changes, time.nowMs);
  await mailDueAlarms(context, hasChanges ? await findActiveAlarms(database) : input.activeAlarms, time.nowMs);
}

/** Raises, clears and mails the alarms of every company. */
export function createAlarmJob(context: ServerContext): PeriodicJob {
  return {
    name: 'alarms',
    intervalMs: ALARM_INTERVAL_MS,
    overdueAfterMs: OVERDUE_AFTER_MS,
    run: () => runAlarmCycle(context),
  };
}
