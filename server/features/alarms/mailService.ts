import { createHash } from 'node:crypto';
import { selectAlarmsToMail } from '@fanstead/domain/alarms/mailSchedule';
import { groupByKey } from '@fanstead/domain/collections';
import { DAY_MS, formatTimestamp, HOUR_MS } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { ActiveAlarm } from './evaluationRepository';
import { createAlarmMail, createTestMail } from './mailContent';
import { findAlarmRecipients, markAlarmsMailed } from './mailRepository';
import type { AlarmRecipient } from './mailRepository';

const ALARM_MAIL_LIFETIME_MS = DAY_MS;
const TEST_MAIL_LIFETIME_MS = HOUR_MS;

async function enqueueBarnMails(
  { config, database, clock, mailOutbox }: ServerContext,
  alarms: ActiveAlarm[],
  recipients: AlarmRecipient[],
): Promise<void> {
  const nowMs = clock.getTimeMs();
  const expiresAt = formatTimestamp(nowMs + ALARM_MAIL_LIFETIME_MS);
  const alarmIds = alarms.map(({ id }) => id).sort();
  // A repeat replaces an undelivered mail about the same alarms, so an SMTP outage does not end in duplicates.
  const cancellationKey = `alarms:${createHash('sha256').update(alarmIds.join()).digest('hex')}`;
  await database.transaction().execute(async (transaction) => {
    await markAlarmsMailed(transaction, alarmIds, formatTimestamp(nowMs));
    await mailOutbox.cancelMails(transaction, cancellationKey);
    for (const recipient of recipients) {
      const content = createAlarmMail(alarms, recipient, config.PUBLIC_URL);
      await mailOutbox.enqueueMail(transaction, { recipient: recipient.email, content, expiresAt, cancellationKey });
    }
  });
  void mailOutbox.deliverDueMails();
}

/** Sends each recipient one mail for each barn in which the mail of an alarm is due. */
export async function mailDueAlarms(context: ServerContext, activeAlarms: ActiveAlarm[], nowMs: number): Promise<void> {
  const dueAlarms = [...groupByKey(activeAlarms, (alarm) => alarm.barnId).values()].flatMap((barnAlarms) =>
    selectAlarmsToMail(barnAlarms, nowMs),
  );
  if (dueAlarms.length === 0) return;

  const alarmsByCompanyId = groupByKey(dueAlarms, (alarm) => alarm.companyId);
  const recipients = await findAlarmRecipients(context.database, [...alarmsByCompanyId.keys()]);
  const recipientsByCompanyId = groupByKey(recipients, (recipient) => recipient.companyId);
  for (const [companyId, companyAlarms] of alarmsByCompanyId) {
    for (const barnAlarms of groupByKey(companyAlarms, (alarm) => alarm.barnId).values()) {
      await enqueueBarnMails(context, barnAlarms, recipientsByCompanyId.get(companyId) ?? []);
    }
  }
}

/** Returns the number of recipients. Call `deliverDueMails` after the commit. */
export async function enqueueTestMails(
  { config, clock, mailOutbox }: ServerContext,
  transaction: Database,
  companyId: string,
  senderName: string,
): Promise<number> {
  const expiresAt = formatTimestamp(clock.getTimeMs() + TEST_MAIL_LIFETIME_MS);
  const recipients = await findAlarmRecipients(transaction, [companyId]);
  for (const recipient of recipients) {
    const content = createTestMail(senderName, recipient, config.PUBLIC_URL);
    await mailOutbox.enqueueMail(transaction, { recipient: recipient.email, content, expiresAt });
  }
  return recipients.length;
}
