import { ACCOUNT_LINK_KINDS } from '@fanstead/domain/accounts/accountLinks';
import { accountCodeSchema } from '@fanstead/domain/schemas/auth';
import { z } from 'zod';
import { parseServerUrl } from './serverUrl';

const LINK_PATTERN = /^fanstead:\/\/(\w+)\/?\?([^#]*)/;

const accountLinkSchema = z.object({
  kind: z.enum(ACCOUNT_LINK_KINDS),
  code: accountCodeSchema,
  serverUrl: z.string().transform(parseServerUrl).pipe(z.string()),
});
export type AccountLink = z.infer<typeof accountLinkSchema>;

/** Parses `fanstead://<kind>?code=…&server=…`. Returns null for any other URL. */
export function parseAccountLink(url: string): AccountLink | null {
  const [, kind, queryText = ''] = LINK_PATTERN.exec(url) ?? [];
  const query = new URLSearchParams(queryText);
  return accountLinkSchema.safeParse({ kind, code: query.get('code'), serverUrl: query.get('server') }).data ?? null;
}
