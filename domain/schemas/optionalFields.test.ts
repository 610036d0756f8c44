import { expect, it } from 'vitest';
import { barnRequestSchema } from './barn';
import { commandRequestSchema } from './command';
import { deviceRequestSchema } from './deviceSetup';
import { invitationAcceptanceSchema, invitationRequestSchema } from './member';
import { programRequestSchema } from './program';
import { programTestRequestSchema } from './programTest';

const ID = '3f2b8c1e-5d4a-4e6f-9a7b-1c2d3e4f5a6b';
const RULES = [{ thresholdC: 25, speedPct: 50 }];

it.each([
  ['barn', barnRequestSchema, { name: 'North', species: 'cattle' }],
  ['device', deviceRequestSchema, { barnId: ID, type: 'sensor', name: 'Probe', hardwareId: 'probe' }],
  ['invitation', invitationRequestSchema, { email: 'worker@example.com', role: 'viewer' }],
  ['invitation acceptance', invitationAcceptanceSchema, { code: '0123456789ABCDEF' }],
  ['program', programRequestSchema, { name: 'Cooling', targetGroupId: ID, sensorIds: [ID], rules: RULES }],
  ['temperature test', programTestRequestSchema, { tempC: 27 }],
  ['history test', programTestRequestSchema, { range: '24h' }],
])('accepts null for every optional field of the %s request', (_description, schema, requiredFields) => {
  const nullFields = Object.fromEntries(Object.keys(schema.shape).map((field) => [field, null]));

  expect(schema.safeParse({ ...nullFields, ...requiredFields }).error?.issues).toBeUndefined();
});

it('accepts the value null for a command that has no value', () => {
  expect(commandRequestSchema.parse({ action: 'off', value: null })).toEqual({ action: 'off' });
});
