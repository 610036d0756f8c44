import type { Clock } from '../clock';
import type { HistoryBuffer } from '../storage/historyBuffer';
import type { ServerLink } from './serverLink';

// At most 200 messages/s: the server slows a controller above 500, and live reports wait behind one batch at most.
const BATCH_SIZE = 50;
const BATCH_DELAY_MS = 250;

/**
 * Sends the buffered readings, oldest first, until the connection fails. An interrupted segment is sent again
 * from its start, which is safe because the server stores each timestamp of a device once.
 */
export async function replayHistory(history: HistoryBuffer, link: ServerLink, clock: Clock): Promise<void> {
  for (const name of history.listSegments()) {
    const entries = history.readSegment(name);
    for (let index = 0; index < entries.length; index += BATCH_SIZE) {
      const batch = entries.slice(index, index + BATCH_SIZE);
      const results = await Promise.all(batch.map(({ hardwareId, report }) => link.publishReport(hardwareId, report)));
      if (results.includes(false)) return;
      await clock.waitFor(BATCH_DELAY_MS);
    }
    history.deleteSegment(name);
  }
}
