import { reportSchema, type Report } from '@fanstead/domain/schemas/nativeProtocol';
import { DAY_MS, formatTimestamp, MINUTE_MS } from '@fanstead/domain/time';
import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const SEGMENT_DURATION_MS = 5 * MINUTE_MS;
/** 24 hours of complete segments, and the one that is being written. */
const MAX_SEGMENT_COUNT = DAY_MS / SEGMENT_DURATION_MS + 1;

const entrySchema = z.object({ hardwareId: z.string(), report: reportSchema });
type HistoryEntry = z.infer<typeof entrySchema>;

/** Unsent readings on disk, as JSON Lines files of five minutes each. */
export interface HistoryBuffer {
  appendReport(hardwareId: string, report: Report, timeMs: number): void;
  /** Returns the segment names, oldest first. */
  listSegments(): string[];
  /** Also ends the segment, so that deleting it later loses no report that was appended meanwhile. */
  readSegment(name: string): HistoryEntry[];
  deleteSegment(name: string): void;
}

/** Returns no entry for the incomplete line that a power cut leaves. */
function parseLine(line: string): HistoryEntry[] {
  try {
    return [entrySchema.parse(JSON.parse(line))];
  } catch {
    return [];
  }
}

export function openHistoryBuffer(directory: string): HistoryBuffer {
  mkdirSync(directory, { recursive: true });
  let openSegment: { name: string; startedAtMs: number } | null = null;

  function listSegments(): string[] {
    const names = readdirSync(directory).filter((name) => name.endsWith('.jsonl'));
    return names.sort();
  }

  function deleteSegment(name: string): void {
    rmSync(join(directory, name), { force: true });
  }

  return {
    listSegments,
    deleteSegment,
    appendReport(hardwareId, report, timeMs) {
      if (openSegment === null || Math.abs(timeMs - openSegment.startedAtMs) >= SEGMENT_DURATION_MS) {
        openSegment = { name: `${timeMs}-${randomUUID()}.jsonl`, startedAtMs: timeMs };
        const expiredNames = listSegments().slice(0, -(MAX_SEGMENT_COUNT - 1));
        expiredNames.forEach(deleteSegment);
      }
      const entry: HistoryEntry = { hardwareId, report: { ...report, ts: formatTimestamp(timeMs) } };
      appendFileSync(join(directory, openSegment.name), `${JSON.stringify(entry)}\n`);
    },
    readSegment(name) {
      if (name === openSegment?.name) openSegment = null;
      return readFileSync(join(directory, name), 'utf8').split('\n').flatMap(parseLine);
    },
  };
}
