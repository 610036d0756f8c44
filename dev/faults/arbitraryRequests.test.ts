import { createApiClient } from '@fanstead/server/testing/apiClient';
import { createPopulatedCompany } from '@fanstead/server/testing/routeAccess/populatedCompany';
import {
  fillRequestTemplate,
  getRequestTemplates,
  sendRouteRequest,
} from '@fanstead/server/testing/routeAccess/requestTemplates';
import { ROUTE_EXPECTATIONS } from '@fanstead/server/testing/routeAccess/routeExpectations';
import { createImageForm } from '@fanstead/server/testing/testPlans';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { anyText, anyValue } from './testing/arbitraries';
import { startServerProcess } from './testing/faultFixtures';

const RUN_COUNT = 15;

let server, paths, sharedCompany;

beforeAll(async () => {
  server = await startServerProcess();
  ({ paths } = (await createApiClient(server).get('/openapi.json')).body);
  sharedCompany = await createPopulatedCompany(server);
});
afterAll(() => server.close());

function createMatchingArbitrary(schema, ids) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map((alternative) => createMatchingArbitrary(alternative, ids)));
  if (schema.enum ?? schema.const) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.format === 'uuid') return fc.constantFrom(...ids);
  if (schema.format === 'email') return fc.emailAddress();
  if (schema.type === 'array') return fc.array(createArbitrary(schema.items, ids), { maxLength: 3 });
  if (schema.type === 'integer') return fc.integer({ min: schema.minimum, max: schema.maximum });
  if (schema.type === 'number') return fc.double({ min: schema.minimum, max: schema.maximum });
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'null') return fc.constant(null);
  if (schema.type !== 'object') return anyText;
  const fields = Object.entries(schema.properties).map(([name, field]) => [name, createArbitrary(field, ids)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
}

/** Generates values that mostly match the JSON schema, so that many requests get past the validation. */
function createArbitrary(schema, ids) {
  return fc.oneof({ arbitrary: createMatchingArbitrary(schema, ids), weight: 6 }, { arbitrary: anyValue, weight: 1 });
}

/** Generates a whole body, or the valid `example` with one generated field. */
function createBodyArbitrary(operation, example, ids) {
  const schema = operation.requestBody?.content['application/json']?.schema;
  if (!schema) return fc.constant(undefined);
  const mutations = Object.entries(schema.properties ?? {}).map(([name, field]) =>
    createArbitrary(field, ids).map((value) => ({ ...example, [name]: value })),
  );
  return fc.oneof(createArbitrary(schema, ids), ...mutations);
}

function createQueryArbitrary({ parameters = [] }, ids) {
  const fields = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name, schema }) => [name, fc.oneof(createMatchingArbitrary(schema, ids), anyText)]);
  return fc
    .record(Object.fromEntries(fields), { requiredKeys: [] })
    .map((query) => new URLSearchParams(query).toString());
}

function findOperation(route) {
  const [method, path] = route.split(' ');
  const openApiPath = Object.keys(paths).find((key) => key.replace(/\{\w+\}/, '') === path.replace(/:\w+/, ''));
  return paths[openApiPath][method.toLowerCase()];
}

it.each(Object.keys(ROUTE_EXPECTATIONS))('answers arbitrary requests to %s without a 5xx status', async (route) => {
  const { records, members } = route.startsWith('GET') ? sharedCompany : await createPopulatedCompany(server);
  const ids = Object.values(records).map(({ id }) => id);
  const example = fillRequestTemplate(getRequestTemplates(route)[0], records);
  const operation = findOperation(route);
  const [validPath] = example.url.split('?');
  const invalidPath = fc
    .string({ unit: 'grapheme' })
    .map((text) => validPath.replace(/[\da-f-]{36}/, encodeURIComponent(text)));
  const path = fc.oneof({ arbitrary: fc.constant(validPath), weight: 9 }, { arbitrary: invalidPath, weight: 1 });
  const requests = fc.record({
    path,
    query: createQueryArbitrary(operation, ids),
    body: createBodyArbitrary(operation, example.body, ids),
  });

  await fc.assert(
    fc.asyncProperty(requests, async ({ path, query, body }) => {
      const { status } = await sendRouteRequest(members.admin.api, route, { url: `${path}?${query}`, body });

      expect(status, server.errorLines.at(-1)).toBeLessThan(500);
    }),
    { numRuns: RUN_COUNT },
  );
});

it('refuses arbitrary bytes as a plan image', async () => {
  const { records, members } = sharedCompany;

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', '\x89PNG\r\n\x1a\n', '\xff\xd8\xff'),
      fc.uint8Array(),
      async (signature, bytes) => {
        const formData = createImageForm(Buffer.concat([Buffer.from(signature, 'latin1'), bytes]));

        const response = await members.admin.api.post(`/floors/${records.floor.id}/plan`, formData);

        expect(response.body.code).toBe('invalidImage');
      },
    ),
    { numRuns: RUN_COUNT },
  );
});
