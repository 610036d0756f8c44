import { HOUR_MS, MINUTE_MS } from '@fanstead/domain/time';
import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createTemporaryDirectory } from '../testing/temporaryDirectory';
import { openHistoryBuffer } from './historyBuffer';

const START_MS = Date.parse('2026-07-01T00:00:00.000Z');

function listReports(history) {
  return history.listSegments().flatMap((name) => history.readSegment(name).map(({ report }) => report));
}

it('keeps the newest 24 h of a longer outage', () => {
  const history = openHistoryBuffer(createTemporaryDirectory());

  for (let offsetMs = 0; offsetMs <= 26 * HOUR_MS; offsetMs += 5 * MINUTE_MS) {
    history.appendReport('sensor', { tempC: 20 }, START_MS + offsetMs);
  }

  const reports = listReports(history);
  expect([reports[0].ts, reports.at(-1).ts]).toEqual(['2026-07-01T02:00:00.000Z', '2026-07-02T02:00:00.000Z']);
});

it('keeps the readings before and after a line that a power cut left incomplete', () => {
  const directory = createTemporaryDirectory();
  const history = openHistoryBuffer(directory);
  history.appendReport('sensor', { tempC: 20 }, START_MS);
  appendFileSync(join(directory, history.listSegments()[0]), '{"hardwareId":"sen');

  const reopenedHistory = openHistoryBuffer(directory);
  reopenedHistory.appendReport('sensor', { tempC: 21 }, START_MS + MINUTE_MS);

  expect(listReports(reopenedHistory)).toMatchObject([{ tempC: 20 }, { tempC: 21 }]);
});

it('keeps a reading that is appended while the latest segment is being sent', () => {
  const history = openHistoryBuffer(createTemporaryDirectory());
  history.appendReport('sensor', { tempC: 20 }, START_MS);
  const [name] = history.listSegments();

  history.readSegment(name);
  history.appendReport('sensor', { tempC: 21 }, START_MS);
  history.deleteSegment(name);

  expect(listReports(history)).toMatchObject([{ tempC: 21 }]);
});
