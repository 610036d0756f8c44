import { hash } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';

const MARKER = '/* prepared */';

/** Marks a frequent statement with constant text. Each connection then parses and plans it only once. */
export const PREPARED = sql.raw(MARKER);

/** pg prepares only named statements and Kysely passes no name, so this client names the marked ones. */
export class PreparingClient extends pg.Client {
  // `never` is the one return type that satisfies every overload of `query`.
  override query(statement: unknown, ...otherArguments: unknown[]): never {
    const isMarked = typeof statement === 'string' && statement.includes(MARKER);
    const config = isMarked ? { name: hash('sha1', statement), text: statement } : statement;
    return Reflect.apply(super.query, this, [config, ...otherArguments]) as never;
  }
}
