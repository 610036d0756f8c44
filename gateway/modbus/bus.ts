import { getExceptionCode, type ModbusConnection, type ModbusUnit } from './connection';

/** In descending order. The writes of a group command thus precede all of its confirmations. */
const PRIORITIES = ['command', 'confirmation', 'poll'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** A Modbus TCP bridge answers with this exception for a unit that is silent on its serial side. */
const TARGET_FAILED_TO_RESPOND = 0x0b;

export type Transaction<Result> = (unit: ModbusUnit) => Promise<Result>;

export interface Bus {
  /** Gives `transaction` exclusive use of the bus, and connects first if necessary. */
  runTransaction<Result>(unitId: number, priority: Priority, transaction: Transaction<Result>): Promise<Result>;
  close(): Promise<void>;
}

interface Job {
  unitId: number;
  priorityIndex: number;
  run: Transaction<void>;
  reject(error: unknown): void;
}

export function createBus(openConnection: () => Promise<ModbusConnection>): Bus {
  let queue: Job[] = [];
  let connection: ModbusConnection | null = null;
  let processing: Promise<void> | null = null;
  let isClosed = false;

  function rejectJobs(error: unknown, isAffected: (job: Job) => boolean = () => true): void {
    for (const job of queue.filter(isAffected)) job.reject(error);
    queue = queue.filter((job) => !isAffected(job));
  }

  async function closeConnection(): Promise<void> {
    await connection?.close();
    connection = null;
  }

  async function runJob(job: Job, unit: ModbusUnit): Promise<void> {
    try {
      await job.run(unit);
    } catch (error) {
      job.reject(error);
      const exceptionCode = getExceptionCode(error);
      if (exceptionCode !== null && exceptionCode !== TARGET_FAILED_TO_RESPOND) return;
      // A silent relay board costs one timeout, not one for each of its channels.
      rejectJobs(error, (other) => other.unitId === job.unitId && other.priorityIndex >= job.priorityIndex);
      // A new connection discards a late response and replaces a half-open socket.
      await closeConnection();
    }
  }

  async function processQueue(): Promise<void> {
    while (queue.length > 0) {
      try {
        if (!connection?.isOpen()) {
          await closeConnection();
          connection = await openConnection();
        }
        const job = queue.shift();
        if (job) await runJob(job, connection.selectUnit(job.unitId));
      } catch (error) {
        rejectJobs(error);
      }
    }
    processing = null;
  }

  return {
    runTransaction(unitId, priority, transaction) {
      return new Promise((resolve, reject) => {
        if (isClosed) throw new Error('The bus is closed');
        const priorityIndex = PRIORITIES.indexOf(priority);
        queue.push({ unitId, priorityIndex, run: async (unit) => resolve(await transaction(unit)), reject });
        queue.sort((first, second) => first.priorityIndex - second.priorityIndex);
        processing ??= processQueue();
      });
    },
    async close() {
      isClosed = true;
      rejectJobs(new Error('The bus is closed'));
      await processing;
      await closeConnection();
    },
  };
}
