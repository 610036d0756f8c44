import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createApiClient } from '../testing/apiClient';
import { createPopulatedCompany } from '../testing/routeAccess/populatedCompany';
import {
  fillRequestTemplate,
  getRequestTemplates,
  PLACEHOLDER_PATTERN,
  sendRouteRequest,
} from '../testing/routeAccess/requestTemplates';
import { CALLER_NAMES, ROUTE_EXPECTATIONS } from '../testing/routeAccess/routeExpectations';
import { startTestServer } from '../testing/testServer';

const REFUSAL_BY_CALLER = {
  anonymous: '401 unauthenticated',
  outsider: '403 notMember',
  viewer: '403 forbidden',
  operator: '403 forbidden',
};

let server, operationsByRoute, readOnlyCompany, otherCompany, companyTableNames;

beforeAll(async () => {
  server = await startTestServer();
  const { paths } = (await createApiClient(server).get('/openapi.json')).body;
  operationsByRoute = new Map(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [
        normalizeRoute(`${method.toUpperCase()} ${path}`),
        operation,
      ]),
    ),
  );
  readOnlyCompany = await createPopulatedCompany(server);
  otherCompany = await createPopulatedCompany(server);
  const tables = await server.database.introspection.getTables();
  companyTableNames = tables
    .filter(({ columns }) => columns.some(({ name }) => name === 'company_id'))
    .map(({ name }) => name);
});
afterAll(() => server.close());

function normalizeRoute(route) {
  return route.replace(/\{\w+\}|:\w+/g, '{}');
}

function listSchemaIdFields(schema, fieldPath = '') {
  if (!schema) return [];
  if (schema.format === 'uuid') return [fieldPath];
  const subschemas = [schema.items, schema.anyOf, schema.oneOf, schema.allOf].flat();
  return [
    ...subschemas.flatMap((subschema) => listSchemaIdFields(subschema, fieldPath)),
    ...Object.entries(schema.properties ?? {}).flatMap(([key, field]) =>
      listSchemaIdFields(field, `${fieldPath}.${key}`),
    ),
  ];
}

function listPlaceholderFields(value, fieldPath = '') {
  if (typeof value === 'string') return value.startsWith(':') ? [fieldPath] : [];
  if (Array.isArray(value)) return value.flatMap((item) => listPlaceholderFields(item, fieldPath));
  return Object.entries(value ?? {}).flatMap(([key, field]) => listPlaceholderFields(field, `${fieldPath}.${key}`));
}

function createCallers({ companyId, members }) {
  const outsider = createApiClient(server, async () => ({
    Authorization: `Bearer ${await otherCompany.members.admin.createAccessToken()}`,
    'X-Company-Id': companyId,
  }));
  const { viewer, operator, admin } = members;
  return { anonymous: createApiClient(server), outsider, viewer: viewer.api, operator: operator.api, admin: admin.api };
}

async function getCompanyRows({ companyId }) {
  const selections = companyTableNames.map(
    (name) => sql`SELECT record::text FROM ${sql.table(name)} AS record WHERE company_id = ${companyId}`,
  );
  return (await sql`${sql.join(selections, sql` UNION ALL `)} ORDER BY 1`.execute(server.database)).rows;
}

describe('route expectations', () => {
  it('exist for every route', () => {
    expect(Object.keys(ROUTE_EXPECTATIONS).map(normalizeRoute).sort()).toEqual([...operationsByRoute.keys()].sort());
  });

  it('contain every id field of a body or query', () => {
    const uncoveredFields = Object.entries(ROUTE_EXPECTATIONS).flatMap(([route, { bodies, query }]) => {
      const { requestBody, parameters = [] } = operationsByRoute.get(normalizeRoute(route));
      const coveredFields = listPlaceholderFields([bodies, Object.fromEntries(new URLSearchParams(query))]);
      return parameters
        .filter((parameter) => parameter.in === 'query')
        .flatMap(({ name, schema }) => listSchemaIdFields(schema, `.${name}`))
        .concat(listSchemaIdFields(requestBody?.content['application/json']?.schema))
        .filter((field) => !coveredFields.includes(field))
        .map((field) => `${route} ${field}`);
    });

    expect(uncoveredFields).toEqual([]);
  });
});

describe.each(Object.entries(ROUTE_EXPECTATIONS))('%s', (route, { permitted, status }) => {
  const [method, path] = route.split(' ');
  const templates = getRequestTemplates(route);
  const placeholders = templates.flatMap((template) =>
    [...template.matchAll(PLACEHOLDER_PATTERN)].map((match) => ({
      template,
      recordName: match[1],
      offset: match.index,
    })),
  );
  let company;

  beforeAll(async () => {
    company =
      method === 'GET' || permitted.includes('outsider') ? readOnlyCompany : await createPopulatedCompany(server);
  });

  function sendRequest(api, template, idsByOffset) {
    return sendRouteRequest(api, route, fillRequestTemplate(template, company.records, idsByOffset));
  }

  it.each(placeholders)("treats another company's $recordName as missing", async ({ template, recordName, offset }) => {
    const { api } = company.members.admin;
    const foreignId = otherCompany.records[recordName].id;
    const missingId = randomUUID();
    const foreignRows = await getCompanyRows(otherCompany);

    const foreignResponse = await sendRequest(api, template, { [offset]: foreignId });
    const missingResponse = await sendRequest(api, template, { [offset]: missingId });

    expect(foreignResponse).toMatchObject({ status: 404, body: { code: 'notFound' } });
    expect(JSON.stringify(foreignResponse.body)).toBe(
      JSON.stringify(missingResponse.body).replaceAll(missingId, foreignId),
    );
    expect(await getCompanyRows(otherCompany)).toEqual(foreignRows);
  });

  if (method === 'GET' && !path.includes(':') && !permitted.includes('anonymous')) {
    it('returns no record of another company', async () => {
      const foreignIds = [otherCompany.companyId, ...Object.values(otherCompany.records).map(({ id }) => id)];

      const response = await company.members.admin.api.get(path);

      expect(response.status).toBe(200);
      expect(foreignIds.filter((id) => JSON.stringify(response.body).includes(id))).toEqual([]);
    });
  }

  // Last, because a permitted request may change or delete the company's records.
  it(`permits only ${permitted.join(', ')}`, async () => {
    const callers = createCallers(company);

    for (const callerName of CALLER_NAMES) {
      const response = await sendRequest(callers[callerName], templates[0]);

      if (permitted.includes(callerName)) expect(response.status, callerName).toBe(status);
      else expect(`${response.status} ${response.body.code}`, callerName).toBe(REFUSAL_BY_CALLER[callerName]);
    }
  });
});
