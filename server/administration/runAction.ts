import { parseConfig } from '../config';
import { migrateDatabase } from '../database/migrate';
import { createMailOutbox } from '../mail/outbox';
import { createProductionDependencies } from '../productionDependencies';
import type { Action } from './actions';

/** Takes no database lock, so it works beside a running server, which retries a mail that is not delivered here. */
export async function runAction<Options>(action: Action<Options>, options: Options): Promise<void> {
  const dependencies = createProductionDependencies(parseConfig(process.env), {
    write: (logLine) => console.error(JSON.parse(logLine).msg),
  });
  const { database } = dependencies;
  const context = { ...dependencies, mailOutbox: createMailOutbox(dependencies) };
  try {
    await migrateDatabase(dependencies).catch((error: NodeJS.ErrnoException) => {
      throw new Error(`Cannot use the database at DATABASE_URL: ${error.message || error.code}`, { cause: error });
    });
    const lines = await database.transaction().execute((transaction) => action(context, transaction, options));
    for (const line of lines) console.log(line);
    await context.mailOutbox.deliverDueMails();
  } finally {
    await database.destroy();
  }
}
