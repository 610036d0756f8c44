import type { Page } from 'playwright-core';

/** Answers the requests to `path` that use `method` with `json`. They do not reach the server. */
export async function replaceResponse(page: Page, method: 'GET' | 'POST', path: string, json: unknown): Promise<void> {
  await page.route(`**${path}`, (route) => {
    if (route.request().method() !== method) return route.fallback();
    const headers = {
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Expose-Headers': 'X-Server-Time',
      'X-Server-Time': String(Date.now()),
    };
    return route.fulfill({ json, headers });
  });
}

/** Overwrites fields of each record in the list that the server returns for `path`. */
export async function overrideRecords<T>(
  page: Page,
  path: string,
  getFields: (record: T) => Partial<T>,
): Promise<void> {
  await page.route(`**${path}`, async (route) => {
    const response = await route.fetch();
    if (!response.ok()) return route.fulfill({ response });
    const records: T[] = await response.json();
    await route.fulfill({ response, json: records.map((record) => ({ ...record, ...getFields(record) })) });
  });
}
