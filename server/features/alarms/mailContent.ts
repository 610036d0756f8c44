import { sortByPriority } from '@fanstead/domain/alarms/alarmPriority';
import { LOCALES } from '@fanstead/domain/locales';
import type { Alarm } from '@fanstead/domain/schemas/alarm';
import type { MailBlock, MailContent } from '../../mail/layout';
import { formatAlarmMessage, formatNumber, getTranslate } from './alarmText';
import type { AlarmRecipient } from './mailRepository';

type MailedAlarm = Pick<Alarm, 'kind' | 'params' | 'raisedAt'>;

function createOpenButton({ language }: AlarmRecipient, publicUrl: string): MailBlock {
  return { type: 'button', label: getTranslate(language)('mail.openApp'), url: `${publicUrl}/open?lang=${language}` };
}

/** The subject names the barn and the most urgent alarm, because a phone's lock screen shows little else. */
function formatSubject(firstAlarm: MailedAlarm, moreCount: number, recipient: AlarmRecipient): string {
  const t = getTranslate(recipient.language);
  const message = formatAlarmMessage(firstAlarm, recipient);
  const subject = t('mail.subject', { barnName: firstAlarm.params.barnName, message });
  if (moreCount === 0) return subject;
  return t('mail.subjectWithMore', { subject, moreCount: formatNumber(moreCount, recipient.language) });
}

export function createAlarmMail(barnAlarms: MailedAlarm[], recipient: AlarmRecipient, publicUrl: string): MailContent {
  const alarms = sortByPriority(barnAlarms);
  const [firstAlarm] = alarms;
  if (!firstAlarm) throw new Error('barnAlarms must not be empty');
  const { language, companyName, timezone } = recipient;
  const t = getTranslate(language);
  const timeFormat = new Intl.DateTimeFormat(LOCALES[language], {
    timeZone: timezone,
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
  const items = alarms.map(
    (alarm) => `${timeFormat.format(Date.parse(alarm.raisedAt))} – ${formatAlarmMessage(alarm, recipient)}`,
  );

  const blocks: MailBlock[] = [
    { type: 'paragraph', text: t('mail.introduction', { barnName: firstAlarm.params.barnName, companyName }) },
    { type: 'list', items },
  ];
  if (alarms.some(({ kind }) => kind === 'offline')) blocks.push({ type: 'paragraph', text: t('mail.offlineAdvice') });
  blocks.push(createOpenButton(recipient, publicUrl), { type: 'note', text: t('mail.note') });
  return { language, subject: formatSubject(firstAlarm, alarms.length - 1, recipient), blocks };
}

export function createTestMail(senderName: string, recipient: AlarmRecipient, publicUrl: string): MailContent {
  const { language, companyName } = recipient;
  const t = getTranslate(language);
  return {
    language,
    subject: t('test.subject', { companyName }),
    blocks: [{ type: 'paragraph', text: t('test.message', { senderName }) }, createOpenButton(recipient, publicUrl)],
  };
}
