import { MAX_ALARMS_PER_ACKNOWLEDGEMENT } from '@fanstead/domain/schemas/alarm';
import type { Alarm, AlarmQuery, TestAlarmResult } from '@fanstead/domain/schemas/alarm';
import type { ApiClient } from './apiClient';

const ACTIVE_PAGE_SIZE = 500;
const CLEARED_PAGE_SIZE = 30;

export type AlarmFilter = Pick<AlarmQuery, 'kind' | 'barnId'>;
type AlarmCursor = Pick<AlarmQuery, 'status' | 'createdBefore'>;

interface AlarmPage {
  alarms: Alarm[];
  /** null on the last page. */
  nextCursor: AlarmCursor | null;
}

export const FIRST_CLEARED_CURSOR: AlarmCursor = { status: 'clearedUnacknowledged' };

async function fetchAlarmPage(api: ApiClient, query: AlarmQuery): Promise<AlarmPage> {
  const alarms = await api.get<Alarm[]>('/alarms', query);
  const createdBefore = alarms[query.limit - 1]?.raisedAt;
  return { alarms, nextCursor: createdBefore ? { status: query.status, createdBefore } : null };
}

export async function fetchActiveAlarms(api: ApiClient, cursor: AlarmCursor = { status: 'active' }): Promise<Alarm[]> {
  const { alarms, nextCursor } = await fetchAlarmPage(api, { ...cursor, limit: ACTIVE_PAGE_SIZE });
  return nextCursor ? [...alarms, ...(await fetchActiveAlarms(api, nextCursor))] : alarms;
}

/** Pages through the cleared alarms: first the unacknowledged ones, then the resolved ones. */
export async function fetchClearedAlarms(api: ApiClient, filter: AlarmFilter, cursor: AlarmCursor): Promise<AlarmPage> {
  const page = await fetchAlarmPage(api, { ...filter, ...cursor, limit: CLEARED_PAGE_SIZE });
  if (page.nextCursor || cursor.status === 'resolved') return page;
  const resolvedPage = await fetchClearedAlarms(api, filter, { status: 'resolved' });
  return { ...resolvedPage, alarms: [...page.alarms, ...resolvedPage.alarms] };
}

export async function acknowledgeAlarms(api: ApiClient, alarmIds: string[]): Promise<void> {
  for (let index = 0; index < alarmIds.length; index += MAX_ALARMS_PER_ACKNOWLEDGEMENT) {
    await api.post('/alarms/acknowledge', { alarmIds: alarmIds.slice(index, index + MAX_ALARMS_PER_ACKNOWLEDGEMENT) });
  }
}

export function sendTestAlarm(api: ApiClient): Promise<TestAlarmResult> {
  return api.post('/alarms/test');
}
