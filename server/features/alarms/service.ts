import { indexById } from '@fanstead/domain/collections';
import { requireRecord } from '@fanstead/domain/errors';
import type { Alarm, TestAlarmResult } from '@fanstead/domain/schemas/alarm';
import { formatTimestamp } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { Caller } from '../auth/caller';
import { deriveAlarm, getTranslate } from './alarmText';
import { enqueueTestMails } from './mailService';
import { findAlarmsById, saveAcknowledgements } from './repository';
import { enqueueWebhooks } from './webhookJob';

/** Returns the alarms in the order of `alarmIds`. If one does not exist, none is acknowledged. */
export async function acknowledgeAlarms(
  { database, clock, realtime }: ServerContext,
  companyId: string,
  alarmIds: string[],
  caller: Caller,
): Promise<Alarm[]> {
  const values = { ackBy: caller.id, ackByName: caller.displayName, ackAt: formatTimestamp(clock.getTimeMs()) };
  const { changedRows, rows } = await database.transaction().execute(async (transaction) => {
    const changedRows = await saveAcknowledgements(transaction, companyId, alarmIds, values);
    const rowsById = indexById(await findAlarmsById(transaction, companyId, alarmIds));
    return { changedRows, rows: alarmIds.map((id) => requireRecord(rowsById.get(id), 'alarm', id)) };
  });
  for (const row of changedRows) realtime.publishEvent(companyId, 'alarm', deriveAlarm(row));
  return rows.map(deriveAlarm);
}

/** Sends a test through every channel of a real alarm. It is not stored as an alarm. */
export async function sendTestAlarm(
  context: ServerContext,
  companyId: string,
  caller: Caller,
): Promise<TestAlarmResult> {
  const { config, database, clock, mailOutbox } = context;
  const senderName = caller.displayName;
  const message = getTranslate('en')('test.message', { senderName });
  const payload = { companyId, kind: 'test', message, raisedAt: formatTimestamp(clock.getTimeMs()) };
  const recipientCount = await database.transaction().execute(async (transaction) => {
    await enqueueWebhooks(context, transaction, [payload]);
    return enqueueTestMails(context, transaction, companyId, senderName);
  });
  void mailOutbox.deliverDueMails();
  return { recipientCount, hasWebhook: config.ALARM_WEBHOOK_URL !== undefined };
}
