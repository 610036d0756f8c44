import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Logger } from 'pino';

/** The fans that a person stopped or locked, which the fallback must not start. */
export interface ManualStops {
  isStopped(hardwareId: string): boolean;
  setStopped(hardwareId: string, isStopped: boolean): void;
}

function formatFileName(hardwareId: string): string {
  return `${encodeURIComponent(hardwareId)}.stopped`;
}

/** Each stop is an empty file in `directory`, so a power cut cannot leave a half-written list. */
export function openManualStops(directory: string, logger: Logger): ManualStops {
  mkdirSync(directory, { recursive: true });
  const fileNames = new Set(readdirSync(directory));

  return {
    isStopped: (hardwareId) => fileNames.has(formatFileName(hardwareId)),
    setStopped(hardwareId, isStopped) {
      const fileName = formatFileName(hardwareId);
      try {
        if (isStopped) {
          fileNames.add(fileName);
          writeFileSync(join(directory, fileName), '', { flush: true });
        } else {
          fileNames.delete(fileName);
          rmSync(join(directory, fileName), { force: true });
        }
      } catch (error) {
        // A failed disk must not keep the command from reaching the fan.
        logger.error({ err: error, hardwareId }, 'Cannot store the manual stop; it will not survive a restart');
      }
    },
  };
}
