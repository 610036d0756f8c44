import { expect, it } from 'vitest';
import { selectAlarmsToMail } from './mailSchedule';

const RAISED_AT = '2027-07-05T10:00:00Z';
const MAILED = { lastMailedAt: '2027-07-05T10:01:00Z' };
const ACKNOWLEDGED = { ...MAILED, ackAt: '2027-07-05T10:05:00Z' };

function createAlarm(kind, overrides = {}) {
  return { kind, raisedAt: RAISED_AT, ackAt: null, lastMailedAt: null, timezone: 'Europe/Berlin', ...overrides };
}

it.each([
  ['new', 'highTemp', '2027-07-05T10:00:00Z', {}],
  ['new', 'fault', '2027-07-05T10:00:20Z', {}],
  ['new', 'offline', '2027-07-05T10:01:00Z', {}],
  ["day's first", 'heatStress', '2027-07-05T10:00:00Z', { lastMailedAt: '2027-07-04T23:59:00+02:00' }],
  ["day's second", 'heatStress', '2027-07-06T00:00:00+02:00', { lastMailedAt: '2027-07-05T00:00:00+02:00' }],
  ['mailed', 'lowTemp', '2027-07-05T10:16:00Z', MAILED],
  ['mailed', 'heatStress', '2027-07-06T10:01:00Z', MAILED],
  ['acknowledged', 'highTemp', '2027-07-05T10:50:00Z', ACKNOWLEDGED],
  ['acknowledged', 'programInputUnavailable', '2027-07-05T10:50:00Z', ACKNOWLEDGED],
  ['repeated', 'highTemp', '2027-07-05T11:35:00Z', { ...ACKNOWLEDGED, lastMailedAt: '2027-07-05T10:50:00Z' }],
])('mails the %s %s alarm at %s and not before', (_description, kind, dueAt, overrides) => {
  const alarms = [createAlarm(kind, overrides)];

  expect(selectAlarmsToMail(alarms, Date.parse(dueAt) - 1)).toEqual([]);
  expect(selectAlarmsToMail(alarms, Date.parse(dueAt))).toEqual(alarms);
});

it.each(['fault', 'offline', 'heatStress', 'lowTemp'])('never mails an acknowledged %s alarm', (kind) => {
  expect(selectAlarmsToMail([createAlarm(kind, ACKNOWLEDGED)], Date.parse('2028-01-01T00:00:00Z'))).toEqual([]);
});

it('adds the other unacknowledged alarms, except heatStress, to a mail that is due', () => {
  const alarms = [
    createAlarm('highTemp'),
    createAlarm('offline', MAILED),
    createAlarm('heatStress', MAILED),
    createAlarm('fault', ACKNOWLEDGED),
  ];

  const selectedAlarms = selectAlarmsToMail(alarms, Date.parse('2027-07-05T10:06:00Z'));

  expect(selectedAlarms.map(({ kind }) => kind)).toEqual(['highTemp', 'offline']);
});
