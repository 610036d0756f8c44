import { fetchActiveAlarms, fetchClearedAlarms, FIRST_CLEARED_CURSOR } from './alarmsApi';

/** Serves one alarm per element of `statuses`, newest first. Its id is its index. */
function createApi(statuses) {
  const alarms = statuses.map((status, id) => ({ id, status, raisedAt: new Date(1_000_000 - id).toISOString() }));
  return {
    get: async (_path, { status, createdBefore = '9', limit }) =>
      alarms.filter((alarm) => alarm.status === status && alarm.raisedAt < createdBefore).slice(0, limit),
  };
}

function getIds(alarms) {
  return alarms.map(({ id }) => id);
}

test('fetches active alarms beyond the largest page', async () => {
  expect(await fetchActiveAlarms(createApi(Array(501).fill('active')))).toHaveLength(501);
});

test('lists an unacknowledged alarm before a newer resolved one', async () => {
  const api = createApi(['resolved', 'active', 'clearedUnacknowledged']);

  const { alarms, nextCursor } = await fetchClearedAlarms(api, {}, FIRST_CLEARED_CURSOR);

  expect(getIds(alarms)).toEqual([2, 0]);
  expect(nextCursor).toBeNull();
});

test('continues with the newest resolved alarm after the last page of unacknowledged ones', async () => {
  const api = createApi(['resolved', ...Array(31).fill('clearedUnacknowledged')]);

  const firstPage = await fetchClearedAlarms(api, {}, FIRST_CLEARED_CURSOR);
  const secondPage = await fetchClearedAlarms(api, {}, firstPage.nextCursor);

  expect(getIds(secondPage.alarms)).toEqual([31, 0]);
});
